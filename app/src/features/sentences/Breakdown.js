import {headwordOf} from '@exam-prep/core/words';
import {useTranslation} from 'react-i18next';
import {Panel, Text} from '../../components';
import RuleNote from './RuleNote';
import VerbPanel from './VerbPanel';
import WordRow from './WordRow';

const MOST_VARIANTS = 3;

const Breakdown = ({sentence, guide}) => {
  const {t} = useTranslation();
  const {tokens, rules, frVariants = []} = sentence;
  const variants = frVariants.slice(0, MOST_VARIANTS);
  return (
    <>
      <Panel>
        <Text variant="heading">{t('sentences.words')}</Text>
        {tokens.map((token, index) => (
          <WordRow key={index} token={token} meanings={guide.meanings} />
        ))}
      </Panel>
      {tokens.map(
        (token, index) =>
          token.pos === 'verb' && (
            <VerbPanel
              key={index}
              token={token}
              conjugation={guide.conjugations[headwordOf(token)]}
            />
          ),
      )}
      {rules.length > 0 && (
        <Panel>
          <Text variant="heading">{t('sentences.grammar')}</Text>
          {rules.map(id => (
            <RuleNote
              key={id}
              rule={guide.rules.find(rule => rule.id === id)}
              text={id}
            />
          ))}
        </Panel>
      )}
      {variants.length > 0 && (
        <Panel>
          <Text variant="heading">{t('sentences.alsoRight')}</Text>
          <Text paragraph lang="fr">
            {variants.join('\n')}
          </Text>
        </Panel>
      )}
    </>
  );
};

export default Breakdown;
