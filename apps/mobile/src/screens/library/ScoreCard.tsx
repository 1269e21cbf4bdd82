// One score in the Library: tap to open, swipe to delete, and long-press or "…" for the rest.
import { instrumentOf } from '@shafu/notation/model';
import dayjs from 'dayjs';
import { memo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { AppText, Chip, IconButton, Touchable } from '../../components/common';
import { EllipsisIcon, TrashIcon } from '../../components/icons';
import { openScoreFile, readFirst } from '../../stores/session';
import { library as words } from '../../strings/library';
import { iconSize, corners, space, TOUCH_TARGET, useColors } from '../../theme';
import { confirmAndDelete, offerActions } from './scoreActions';
import { cardTitle, partNameOf, rowName, type ScoreRow } from './timeline';

export const ScoreCard = memo(function ScoreCard(row: ScoreRow): ReactElement {
  const { entry, hasTwin } = row;
  const partName = partNameOf(entry);
  const colors = useColors();
  const swipeable = useRef<Swipeable>(null);
  // A mouse that has dragged the card still clicks it on release.
  const swiped = useRef(false);
  // What lies beneath a card is drawn once it has been dragged, which keeps the first screen light.
  const [wasDragged, setWasDragged] = useState(false);
  const modified = dayjs(entry.modifiedAt);
  const chip = entry.readable ? instrumentOf(entry.instrumentId).nameJa : words.unreadable;
  const length = entry.readable ? words.measureCount(entry.measureCount) : '';

  return (
    <Swipeable
      ref={swipeable}
      useNativeAnimations={Platform.OS !== 'web'}
      overshootRight={false}
      containerStyle={styles.frame}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.delete, { backgroundColor: colors.danger }]}>
          {wasDragged && <TrashIcon size={iconSize.toolbar} color={colors.onTint} />}
        </View>
      )}
      onSwipeableOpenStartDrag={() => {
        swiped.current = true;
        setWasDragged(true);
      }}
      onSwipeableWillOpen={() => confirmAndDelete(row).then(() => swipeable.current?.close())}
    >
      <Touchable
        testID="library-row"
        aria-label={[rowName(row), chip, length, modified.format(words.spokenTimeFormat)]
          .filter(Boolean)
          .join('、')}
        onPressIn={() => {
          swiped.current = false;
          readFirst(entry.name);
        }}
        onPress={() => swiped.current || openScoreFile(entry.name)}
        onLongPress={() => swiped.current || offerActions(row)}
        style={styles.card}
      >
        <AppText variant="cardTitle" color={entry.readable ? 'text' : 'secondary'} style={styles.title}>
          {cardTitle(entry)}
        </AppText>
        {partName ? (
          <AppText numberOfLines={2} style={styles.title} testID="library-row-part">
            {partName}
          </AppText>
        ) : null}
        {hasTwin && (
          <AppText variant="caption" color="secondary" testID="library-row-file">
            {entry.name}
          </AppText>
        )}
        <View style={styles.facts}>
          <Chip label={chip} tone={entry.readable ? 'tint' : 'warning'} />
          <AppText variant="secondary" color="secondary">
            {length}
          </AppText>
          <AppText variant="caption" color="secondary" style={styles.time}>
            {modified.format(words.timeFormat)}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.more}>
        <IconButton
          icon={EllipsisIcon}
          size={iconSize.row}
          color="secondary"
          label={words.actionsOf(rowName(row))}
          onPress={() => offerActions(row)}
          testID="library-row-menu"
        />
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: corners.card },
  card: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 14,
    borderRadius: corners.card,
    outlineOffset: -2,
  },
  title: { marginRight: TOUCH_TARGET - space.sm },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  time: { marginLeft: 'auto' },
  more: { position: 'absolute', top: space.xs, right: space.xs },
  delete: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 1,
    marginRight: 1,
    borderTopRightRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
});
