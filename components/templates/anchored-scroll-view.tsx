import { type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/theme';

interface AnchoredScrollViewProps {
  anchor: RefObject<View | null>;
  children: ReactNode;
}

/** When its size or its content's size changes, scrolls as far toward the end as keeps `anchor` in view. */
export function AnchoredScrollView({ anchor, children }: AnchoredScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function scrollToAnchor(): void {
    if (!content.current) return;
    anchor.current?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: y - SPACING.xs, animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToAnchor}
      onContentSizeChange={scrollToAnchor}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
