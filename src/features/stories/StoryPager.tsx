import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '../../components/Touchable';
import { useIsScreenVisible } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { StoryHeader, type StoryHeaderProps } from './StoryHeader';

const BACKGROUND_COLOR = '#183F33';
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMPLETION_DISTANCE = 40;

interface StoryPagerProps extends StoryHeaderProps {
  onPageChange: (pageIndex: number) => void;
  /** Called on a turn past the last page. */
  onFinish?: () => void;
  /** Fills the screen behind the page. */
  background?: ReactNode;
  footer?: ReactNode;
  /** Lies above the page, and may hold controls. */
  overlay?: ReactNode;
  /** The current page. It lies beneath the tap areas, so it must hold no control. */
  children: ReactNode;
}

/** A dark full-screen page. A tap on either side or a swipe turns it. */
export function StoryPager({
  onPageChange,
  onFinish,
  background,
  footer,
  overlay,
  children,
  ...headerProps
}: StoryPagerProps): ReactNode {
  const { pageIndex, pageCount } = headerProps;
  const isLastPage = pageIndex === pageCount - 1;
  const { screenReader } = useServices();
  const isVisible = useIsScreenVisible();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);

  function movePage(offset: number): void {
    const nextIndex = pageIndex + offset;
    if (nextIndex === pageCount) {
      onFinish?.();
    } else if (nextIndex >= 0) {
      onPageChange(nextIndex);
      screenReader.announceText(`Page ${nextIndex + 1} of ${pageCount}`);
    }
  }

  function finishSwipe(translationX: number): void {
    if (Math.abs(translationX) > SWIPE_COMPLETION_DISTANCE) {
      movePage(-Math.sign(translationX));
    }
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onDeactivate: ({ canceled, translationX }) => {
      'worklet';
      if (!canceled) {
        scheduleOnRN(finishSwipe, translationX);
      }
    },
  });

  return (
    <ThemeProvider colorScheme="dark">
      {isVisible && <StatusBar barStyle="light-content" />}
      <View style={styles.screen}>
        {background}
        <StoryHeader {...headerProps} />
        <ScrollView ref={scrollViewRef} bounces={false} contentContainerStyle={styles.page}>
          <GestureDetector gesture={swipeGesture} touchAction="pan-y">
            <View collapsable={false} style={styles.page}>
              {children}
              <View style={[StyleSheet.absoluteFill, styles.tapAreas]}>
                <Touchable
                  aria-label="Previous page"
                  disabled={pageIndex === 0}
                  onPress={() => movePage(-1)}
                  style={styles.previousArea}
                />
                <Touchable
                  aria-label={isLastPage && onFinish ? 'Finish' : 'Next page'}
                  disabled={isLastPage && !onFinish}
                  onPress={() => movePage(1)}
                  style={styles.nextArea}
                />
              </View>
            </View>
          </GestureDetector>
        </ScrollView>
        {footer}
        {overlay}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BACKGROUND_COLOR },
  page: { flexGrow: 1 },
  tapAreas: { flexDirection: 'row' },
  previousArea: { flex: 1 },
  nextArea: { flex: 2 },
});
