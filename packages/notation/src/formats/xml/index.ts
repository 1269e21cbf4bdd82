export { declaredAsUtf8, decodeXml } from './decode';
export { escapeXml } from './escape';
export { inMeasure } from './inMeasure';
export { checkXmlSize, checkXmlTextSize } from './limits';
export { childOutlines, outlineXml, type Outline } from './outline';
export { attributesOf, parseOutlined, parseOutlinedExactly, type Attributes, type XmlElement } from './parse';
export { elementReader, sharingParser, type ExactElement } from './sharing';
export { finish, type Steps } from './steps';
export type { Writable } from './writable';
