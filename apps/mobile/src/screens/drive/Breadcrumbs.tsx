import { sizes, spacing } from '@portside/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface BreadcrumbsProps {
  driveName: string;
  directory: string;
  onOpen: (directory: string) => void;
}

export function Breadcrumbs({ driveName, directory, onOpen }: BreadcrumbsProps) {
  const scrollView = useRef<ScrollView>(null);
  const segments = directory.split('/');
  const ancestorNames = [driveName, ...segments.slice(0, -1)];
  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.trail}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        {ancestorNames.map((name, depth) => (
          <Fragment key={depth}>
            <Touchable
              role="link"
              label={name}
              onPress={() => onOpen(segments.slice(0, depth).join('/'))}
              style={styles.crumb}
            >
              <Text variant="label" color="blue">
                {name}
              </Text>
            </Touchable>
            <Icon icon={ChevronRight} size="small" color="muted" />
          </Fragment>
        ))}
        <Text variant="label" style={styles.currentName}>
          {segments.at(-1)}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { alignItems: 'center', paddingHorizontal: spacing.gutter - spacing.xs },
  crumb: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  currentName: { paddingHorizontal: spacing.xs },
});
