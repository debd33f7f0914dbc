import {STATUSES} from '@exam-prep/core/editor';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Choice, Field, Screen} from '../../components';
import RecordList from './RecordList';
import TatoebaImport from './TatoebaImport';
import {KINDS} from './kinds';

const RecordsScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const kind = KINDS.has(params?.kind) ? params.kind : 'items';
  const status = STATUSES.includes(params?.status)
    ? params.status
    : 'published';
  const [q, setQuery] = useState('');
  const [imports, setImports] = useState(0);
  const isFocused = useIsFocused();

  const open = id => navigation.navigate('EditorForm', {kind, ...(id && {id})});
  const showDrafts = () => {
    navigation.setParams({status: 'draft'});
    setImports(imports + 1);
  };
  const choice = (param, value, values) => (
    <Choice
      label={t(`editor.${param}`)}
      value={value}
      options={values.map(one => ({value: one, label: t(`editor.${one}`)}))}
      onChange={next => navigation.setParams({[param]: next})}
    />
  );

  return (
    <Screen
      title={t('editor.title')}
      footer={
        <Button icon="plus" label={t('editor.new')} onPress={() => open()} />
      }>
      {choice('kind', kind, [...KINDS.keys()])}
      {choice('status', status, STATUSES)}
      {kind === 'sentences' && <TatoebaImport onDone={showDrafts} />}
      <Field
        hideLabel
        label={t('common.search')}
        placeholder={t('common.search')}
        maxLength={200}
        value={q}
        onChangeText={setQuery}
      />
      <RecordList
        key={[kind, status, q, imports].join()}
        kind={kind}
        query={{status, q}}
        isFocused={isFocused}
        onOpen={open}
      />
    </Screen>
  );
};

export default RecordsScreen;
