import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import type { EditTool } from '../../editing/editTools';
import { getIssueMessage, type RecipeIssue } from '../../editing/validateRecipe';
import { SCREEN_PADDING } from '../../theme/tokens';

type Props = {
  issues: readonly RecipeIssue[];
  selectedTool: EditTool;
  onShowIssue: (issue: RecipeIssue) => void;
};

/** The selected tool's validation message, or else another tool's with a button that opens it. */
export function IssueBanner({ issues, selectedTool, onShowIssue }: Props) {
  const { t } = useTranslation('editor');
  const issue = issues.find(({ tool }) => tool === selectedTool) ?? issues.at(0);
  if (!issue) return null;
  const showAction = { label: t('showIssue'), onPress: () => onShowIssue(issue) };
  return (
    <Banner
      tone="error"
      message={getIssueMessage(issue)}
      actions={issue.tool === selectedTool ? [] : [showAction]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_PADDING, marginBottom: 8 } });
