// How a sheet covers the screen beneath it. A phone keeps that screen laid out by itself.
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };

export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => children;
