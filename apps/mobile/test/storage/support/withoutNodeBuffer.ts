// @exodus/bytes takes Node's Buffer as a sign that TextDecoder is Node's too, but here it is Expo's, which reads
// only UTF-8. Marking Buffer as a polyfill sends the library down the path that it takes on a phone.
Buffer.TYPED_ARRAY_SUPPORT = true;
