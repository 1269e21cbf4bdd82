// Keeps the system's own gestures off a view that is dragged on. A phone's gesture handler already does.
import type { RefCallback } from 'react';
import type { View } from 'react-native';

export const dragSurfaceRef: RefCallback<View> | undefined = undefined;
