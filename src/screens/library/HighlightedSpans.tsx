import { Fragment } from 'react';
import { Text } from 'react-native';

import type { HighlightedText } from '../../clips/search/highlightMatches';
import { createStylesHook } from '../../theme/useColors';

/** Renders inside an `AppText`, whose font it inherits. */
export function HighlightedSpans({ text, ranges }: HighlightedText) {
  const styles = useStyles();
  return (
    <>
      {ranges.map(({ startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(ranges[index - 1]?.endIndex ?? 0, startIndex)}
          <Text testID="search-match" style={styles.match}>
            {text.slice(startIndex, endIndex)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.endIndex ?? 0)}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  match: {
    fontWeight: '600',
    color: colors.primaryLabelColor,
    backgroundColor: colors.highlightFill,
  },
}));
