// A system in its place on the page, with a box for each measure for touch and screen readers.
import { startOfMeasure } from '@shafu/notation/edit';
import { drawSystem, type System } from '@shafu/notation/engrave';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveCursor } from '../../../stores/editor';
import { editorText } from '../../../strings/editor';
import type { Colors } from '../../../theme';
import { SystemPicture } from './SystemPicture';

const ACTIVATE = [{ name: 'activate' }];

interface SystemRowProps {
  system: System;
  top: number;
  colors: Colors;
}

export const SystemRow = memo(function SystemRow({ system, top, colors }: SystemRowProps): ReactElement {
  return (
    <View style={[styles.placed, { top, width: system.page.width, height: system.height }]}>
      <SystemPicture system={system} colors={colors} />
      {drawSystem(system).measures.map(({ index, extra, x, y, width, height }) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={editorText.measure(index + system.page.firstNumber)}
          accessibilityActions={ACTIVATE}
          onAccessibilityAction={() => moveCursor(startOfMeasure(index))}
          testID={extra ? 'staff-extra-measure' : `measure-${index + 1}`}
          style={[styles.placed, { left: x, top: y, width, height }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
});
