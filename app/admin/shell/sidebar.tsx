import { Fragment, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { toggled } from '@/shared/collections';
import { useListedSections } from './sections';
import { useOpen } from './use-open';

/** The sections in groups that fold. It scrolls by itself only when the current one is out of sight. */
export function Sidebar({
  current,
  onChoose,
  children,
}: {
  current?: string;
  onChoose?: () => void;
  children?: ReactNode;
}) {
  const styles = useStyles();
  const open = useOpen();
  const groups = useListedSections();
  const [folded, setFolded] = useState<string[]>([]);
  const [tops, setTops] = useState<Record<string, number>>({});
  const [height, setHeight] = useState(0);
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const top = tops[current ?? ''];

  useEffect(() => {
    if (top !== undefined && height && (top < scrolled.current || top + sizes.target > scrolled.current + height))
      list.current?.scrollTo({ y: Math.max(0, top - height / 2), animated: false });
  }, [top, height]);

  function choose(screen: string) {
    onChoose?.();
    open({ screen });
  }
  return (
    <ScrollView
      ref={list}
      role="navigation"
      aria-label="Sections"
      contentContainerStyle={styles.list}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {groups.map(({ group, sections }, index) => {
        const unfolded = !folded.includes(group);
        return (
          <Fragment key={group}>
            {index > 0 && (
              <Touchable
                aria-label={`${group} sections`}
                aria-expanded={unfolded}
                onPress={() => setFolded(toggled(folded, group))}
                style={styles.link}
              >
                <Text variant="eyebrow" color="muted" style={styles.group}>
                  {group}
                </Text>
                <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={14} />
              </Touchable>
            )}
            {sections
              .filter(({ screen }) => unfolded || screen === current)
              .map(({ screen, label, icon, color }) => (
                <Touchable
                  // A browser reports a new position only for a new element.
                  key={`${screen} ${folded.length}`}
                  aria-current={screen === current ? 'page' : undefined}
                  onLayout={({ nativeEvent: { layout } }) => setTops((known) => ({ ...known, [screen]: layout.y }))}
                  onPress={() => choose(screen)}
                  style={[styles.link, screen === current && styles.current]}
                >
                  <IconTile name={icon} color={color} size={32} />
                  <Text variant="label" color={screen === current ? 'primaryText' : 'ink'} style={styles.label}>
                    {label}
                  </Text>
                </Touchable>
              ))}
          </Fragment>
        );
      })}
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { padding: 12 },
  group: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.target,
    paddingHorizontal: 8,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.primarySoft },
  label: { flex: 1, fontSize: 14 },
}));
