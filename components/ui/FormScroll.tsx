import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '@/constants/theme';

interface Props {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Names the part to keep in view, and gives the way to let it go. */
const Keeper = createContext<((part: View | null) => () => void) | null>(null);

/** Scrolls to the field in use when the keyboard covers it, or its error or picker lengthens it. */
export function FormScroll({ style, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const kept = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  function reveal(): void {
    if (!content.current) return;
    kept.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + SPACE.sm - shown.current.height);
      if (y > shown.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  function keep(part: View | null): () => void {
    kept.current = part;
    reveal();
    return () => {
      if (kept.current === part) kept.current = null;
    };
  }

  return (
    <ScrollView
      ref={scroller}
      // Without a control inside, only this lets a keyboard scroll it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
    >
      <View ref={content} collapsable={false} style={style}>
        <Keeper value={keep}>{children}</Keeper>
      </View>
    </ScrollView>
  );
}

interface KeptProps extends Props {
  inUse: boolean;
  appears?: boolean;
}

export function KeptInView({ inUse, appears, ...view }: KeptProps): ReactElement {
  const keep = use(Keeper);
  const part = useRef<View>(null);
  useEffect(() => (appears ? keep?.(part.current) : undefined), [appears, keep]);
  useEffect(() => (inUse ? keep?.(part.current) : undefined), [inUse, keep]);
  return <View ref={part} collapsable={false} {...view} />;
}
