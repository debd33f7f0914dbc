import {headwordOf} from '@exam-prep/core/words';
import {verbOrigin} from '@exam-prep/core/sentences';
import {useTranslation} from 'react-i18next';
import {Panel, Text} from '../../components';
import {ConjugationTable} from '../word-popup';

/** Where a verb's form comes from, and its conjugation. */
const VerbPanel = ({token, conjugation}) => {
  const {t} = useTranslation();
  const {surface, lemma, tense, person} = token;
  const {kind, stem, ending} = verbOrigin(token);
  const steps = [lemma, ending && `${stem} + ${ending}`, surface.toLowerCase()];
  const isInfinitive = kind === 'infinitive';
  const explanation = [
    tense === 'compoundPast' && t('sentences.origins.participle'),
    t(`sentences.origins.${ending === '' ? 'stemAlone' : kind}`),
  ];
  return (
    <Panel>
      <Text variant="heading" lang="fr">
        {headwordOf(token)}
      </Text>
      {!isInfinitive && (
        <Text paragraph variant="label" tone="link" lang="fr">
          {steps.filter(Boolean).join(' → ')}
        </Text>
      )}
      <Text>{explanation.filter(Boolean).join(' ')}</Text>
      {conjugation && (
        <ConjugationTable
          conjugation={conjugation}
          word={surface}
          forms={isInfinitive ? [] : [{tense, person}]}
        />
      )}
    </Panel>
  );
};

export default VerbPanel;
