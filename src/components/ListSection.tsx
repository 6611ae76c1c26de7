import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../theme/tokens';
import { createStylesHook } from '../theme/useColors';

import { AppText } from './AppText';

type Props = { title?: string; footer?: string; separatorInset?: number; children: ReactNode };

/** An inset group of rows, with a separator between its direct children. */
export function ListSection({ title, footer, separatorInset = 50, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <AppText
          role="heading"
          aria-level={2}
          variant="caption"
          color="secondaryLabelColor"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.separator, { marginLeft: separatorInset }]} />}
            {child}
          </Fragment>
        ))}
      </View>
      {footer && (
        <AppText variant="caption" color="secondaryLabelColor" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { marginHorizontal: SCREEN_PADDING, marginBottom: 22, gap: 7 },
  title: { marginHorizontal: SCREEN_PADDING, fontSize: 13, textTransform: 'uppercase' },
  group: { borderRadius: 14, overflow: 'hidden', backgroundColor: colors.listCellSurface },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.dividerColor },
  footer: { marginHorizontal: SCREEN_PADDING, fontSize: 13 },
}));
