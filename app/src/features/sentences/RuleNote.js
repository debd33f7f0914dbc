import {useTranslation} from 'react-i18next';
import {Panel, Text} from '../../components';

/** A `rule` of the grammar guide, or with none, an editor's own `text`. */
const RuleNote = ({rule, text}) => {
  const {language} = useTranslation().i18n;
  return (
    <Panel inset>
      {rule && <Text variant="label">{rule.titles[language]}</Text>}
      <Text>{rule?.texts[language] ?? text}</Text>
      {rule && (
        <Text paragraph tone="link" lang="fr">
          {rule.example}
        </Text>
      )}
    </Panel>
  );
};

export default RuleNote;
