import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_HEADING_FONT_SCALE, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { goBack } from '@/hooks/use-back';
import { useBlockGap } from '@/hooks/use-is-short-screen';
import { createThemedStyles } from '@/hooks/use-theme';

import { IconButton } from './button';
import { Fill, Row } from './layout';
import { Text } from './text';

interface ScreenFrameProps {
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  isUnderStatusBar?: boolean;
  children: ReactNode;
}

/** The artwork is light in both themes. */
function ArtworkStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="dark" />;
}

/** The part of a screen that stays while its `ScreenBody` is replaced. */
export function ScreenFrame({ header, isUnderStatusBar, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isUnderStatusBar ? <ArtworkStatusBar /> : <View style={{ height: insets.top + SPACING.sm }} />}
      {header && <View style={styles.header}>{header}</View>}
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  /** Full-width artwork that runs under the status bar and scrolls with the content. */
  hero?: ReactNode;
  /** The primary action, above the keyboard and the safe area. */
  footer?: ReactNode;
  /** A `BottomPanel`, in place of `footer`. */
  panel?: ReactNode;
  /** Set to false when the child is a virtualized list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** Keeps the end of the content in view as it grows. */
  isPinnedToEnd?: boolean;
  /** Receives the height that the content can fill without scrolling. */
  onHeightChange?: (height: number) => void;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  children?: ReactNode;
}

const CONTENT_PADDING_BOTTOM = SPACING.lg;
export const LIST_CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: SPACING.xxl };

export function ScreenBody(props: ScreenBodyProps): ReactNode {
  const { hero, footer, panel, isScrollable = true, isPinnedToEnd, onHeightChange, isTab, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const gap = useBlockGap();
  const scrollToEnd = isPinnedToEnd ? () => scrollView.current?.scrollToEnd({ animated: false }) : undefined;
  return (
    <Fill style={{ paddingBottom: isTab || panel ? 0 : insets.bottom }}>
      {isScrollable ? (
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => {
            onHeightChange?.(nativeEvent.layout.height - CONTENT_PADDING_BOTTOM);
            scrollToEnd?.();
          }}
          onContentSizeChange={scrollToEnd}
          style={styles.fill}
          contentContainerStyle={styles.scroll}
        >
          {hero}
          <View style={[styles.content, { gap }, Boolean(hero) && styles.contentAfterHero]}>{children}</View>
        </ScrollView>
      ) : (
        <Fill>{children}</Fill>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {panel}
    </Fill>
  );
}

export function Screen({ header, ...props }: ScreenBodyProps & Pick<ScreenFrameProps, 'header'>): ReactNode {
  return (
    <ScreenFrame header={header} isUnderStatusBar={Boolean(props.hero)}>
      <ScreenBody {...props} />
    </ScreenFrame>
  );
}

interface ScreenHeaderProps {
  title?: string;
  /** Takes the title's place. */
  center?: ReactNode;
  icon?: 'arrow-back' | 'close';
  onBack?: () => void;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  center,
  icon = 'arrow-back',
  onBack = goBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={useStyles().screenHeader}>
      <IconButton icon={icon} label={t(icon === 'close' ? 'common.close' : 'common.back')} onPress={onBack} />
      <Fill>
        {center}
        {title !== undefined && (
          <Text role="heading" variant="label" maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}>
            {title}
          </Text>
        )}
      </Fill>
      {children}
    </Row>
  );
}

export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row style={useStyles().tabHeader}>
      <Fill>
        <Text variant="title">{title}</Text>
      </Fill>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  fill: { flex: 1 },
  header: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  scroll: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: CONTENT_PADDING_BOTTOM },
  contentAfterHero: { paddingTop: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  screenHeader: { marginLeft: -10 },
  tabHeader: { minHeight: TOUCH_TARGET },
}));
