import {useTranslation} from 'react-i18next';
import {Button, Notice, useTask} from '../../../components';
import {proposeAnalysis} from '../../../services/api/editor';
import {useForm} from '../FormContext';
import ListInput from './ListInput';

/** A sentence's words. A new proposal keeps the analysis of the words that were already there. */
const AnalysisInput = props => {
  const {t} = useTranslation();
  const {record, set} = useForm();
  const propose = useTask(async () => {
    const {tokens, rules} = await proposeAnalysis(record.fr);
    const unused = [...record.tokens];
    const keptOrNew = token => {
      const at = unused.findIndex(old => old.surface === token.surface);
      return at < 0 ? token : unused.splice(at, 1)[0];
    };
    set('tokens', tokens.map(keptOrNew));
    set('rules', rules);
  });
  return (
    <>
      <Button
        kind="second"
        label={t('editor.propose')}
        busy={propose.busy}
        disabled={!record.fr.trim()}
        onPress={() => propose.run()}
      />
      <Notice error={propose.error} />
      <ListInput {...props} />
    </>
  );
};

export default AnalysisInput;
