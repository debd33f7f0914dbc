import {useTranslation} from 'react-i18next';
import {Panel, Text} from '../../components';
import ConjugationTable from './ConjugationTable';

/** A French verb's conjugation, or a French noun's articles. */
const GrammarPanel = ({entry: {conjugation, forms, articles}, word}) => {
  const {t} = useTranslation();
  if (conjugation) {
    return (
      <Panel>
        <ConjugationTable conjugation={conjugation} word={word} forms={forms} />
      </Panel>
    );
  }
  return (
    articles && (
      <Panel>
        <Text variant="small" tone="muted">
          {t('lookup.articles')}
        </Text>
        <Text paragraph lang="fr">
          {Object.values(articles).join('\n')}
        </Text>
      </Panel>
    )
  );
};

export default GrammarPanel;
