import {conjugationRows, formsSpelt, tensesOf} from '@exam-prep/core/words';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PickerSheet, Select, Text} from '../../components';
import {space} from '../../config/theme';
import ConjugationRow from './ConjugationRow';

/**
 * One tense of a `conjugation`, with a list of the others. It opens where `word` is and highlights it.
 * `forms` ([{tense, person}], likeliest first) narrows that to what the sentence allows.
 */
const ConjugationTable = ({conjugation, word = '', forms}) => {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(null);
  const [picking, setPicking] = useState(false);
  const marked = forms ?? formsSpelt(conjugation, word);
  const tenses = tensesOf(conjugation);
  const tense = [chosen, marked[0]?.tense, ...tenses].find(each =>
    tenses.includes(each),
  );
  const isMarked = ({person}) =>
    marked.some(form => form.tense === tense && form.person === person);
  const pick = value => {
    setChosen(value);
    setPicking(false);
  };

  return (
    <View style={styles.table}>
      <Select
        hideLabel
        label={t('lookup.tense')}
        text={t(`lookup.tenses.${tense}`)}
        onPress={() => setPicking(true)}
      />
      <View role="list" aria-label={t('lookup.conjugation')}>
        {conjugationRows(conjugation, tense).map(row => (
          <ConjugationRow
            key={row.person}
            row={row}
            word={isMarked(row) ? word : null}
          />
        ))}
      </View>
      {tense === 'compoundPast' && conjugation.alsoAvoir && (
        <Text variant="small" tone="muted">
          {t('lookup.alsoAvoir')}
        </Text>
      )}
      {picking && (
        <PickerSheet
          searchable={false}
          title={t('lookup.tense')}
          options={tenses.map(value => ({
            value,
            label: t(`lookup.tenses.${value}`),
          }))}
          value={tense}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  table: {gap: space.xs},
});

export default ConjugationTable;
