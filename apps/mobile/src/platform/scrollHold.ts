// Keeps a view from scrolling under a drag that began as a long press. A phone's gesture handler already does.
import type { RefCallback } from 'react';
import type { View } from 'react-native';

export const holdableRef: RefCallback<View> | undefined = undefined;

export const holdScrolling: (held: boolean) => void = () => undefined;
