// The pages side by side, to swipe through. Only those in view are drawn.
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Row, Section } from '../../components/common';
import { ProgressBar } from '../../components/common/ProgressBar';
import { useExportStore } from '../../stores/exporting';
import { usePagesStore } from '../../stores/pdf';
import { pagesText } from '../../strings/exporting';
import { DISABLED_OPACITY, space, useColors } from '../../theme';
import { PagePicture, usePageFonts } from './PagePicture';

/** The edge of the next page shows that there is one. */
const NEXT_PAGE_SHOWN = 20;

function LayoutProgress(): ReactElement {
  const percent = usePagesStore((state) => state.percent);
  return (
    <View style={styles.progress}>
      <ProgressBar label={pagesText.layingOut} percent={percent} testID="preview-progress" />
    </View>
  );
}

export function PagePreview(): ReactElement {
  const colors = useColors();
  const pagination = usePagesStore((state) => state.pagination);
  const failure = usePagesStore((state) => state.failure);
  const isReady = usePagesStore((state) => state.percent === 100);
  const hasFonts = usePageFonts();
  const [room, setRoom] = useState(0);
  // Whoever exports before the pages are there does not wait for them to be drawn.
  const isExporting = useExportStore((state) => state.busy);
  const [isShown, setShown] = useState(false);
  if (pagination && !isExporting && !isShown) setShown(true);
  const pages = pagination?.pages ?? [];
  const width = room - 2 * space.sm - (pages.length > 1 ? NEXT_PAGE_SHOWN : 0);
  const pitch = width + space.sm;
  return (
    <Section title={pagesText.preview(isReady ? pages.length : undefined)} footer={pagesText.previewNote}>
      {failure ? (
        <Row title={pagesText.failed} error={failure} />
      ) : (
        <View
          style={[styles.desk, { backgroundColor: colors.fill }]}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
          testID="export-preview"
        >
          {pagination && isShown && hasFonts && width > 0 && (
            <FlatList
              horizontal
              data={pages}
              initialNumToRender={2}
              maxToRenderPerBatch={1}
              windowSize={3}
              snapToInterval={pitch}
              decelerationRate="fast"
              getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
              style={!isReady && styles.outdated}
              contentContainerStyle={styles.pages}
              renderItem={({ item, index }) => (
                <View
                  accessible
                  role="img"
                  aria-label={pagesText.pageName(index + 1, item.firstNumber, item.lastNumber)}
                  style={styles.page}
                  testID={`preview-page-${index + 1}`}
                >
                  <PagePicture page={item} sheet={pagination.sheet} width={width} />
                  <AppText variant="caption" centered>
                    {pagesText.page(index + 1, pages.length)}
                  </AppText>
                </View>
              )}
            />
          )}
          {!isReady && <LayoutProgress />}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  desk: { minHeight: 120 },
  pages: { paddingLeft: space.sm, paddingTop: space.sm, paddingBottom: space.xs },
  page: { marginRight: space.sm, gap: space.xs },
  outdated: { opacity: DISABLED_OPACITY },
  progress: { position: 'absolute', top: 56, left: space.lg, right: space.lg },
});
