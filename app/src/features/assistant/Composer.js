import {
  CHAT_LIMITS,
  messageLength,
  messageProblem,
} from '@exam-prep/core/assistant';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Field, IconButton, Text} from '../../components';
import {colors, space} from '../../config/theme';
import {useLargeText} from '../../store/settings';
import {changeDraft, draft} from './draft';

const COUNTED_FROM = CHAT_LIMITS.text * 0.75;

/** The message box. A suggestion that needs typed text shows above it until that is sent. */
const Composer = ({boxRef, onSend, onSuggest}) => {
  const {t} = useTranslation();
  const {text, skill} = draft.use();
  const isLarge = useLargeText();
  const problem = messageProblem(text);
  const size = {n: messageLength(text), limit: CHAT_LIMITS.text};
  const isWriting = skill === 'correct' || size.n > 30 || text.includes('\n');

  const send = () => {
    if (!messageProblem(draft.get().text)) {
      onSend({text: text.trim(), skill});
      changeDraft({text: '', skill: undefined});
    }
  };
  // Phones give no Shift+Enter, so there Return makes a new line.
  const sendOnEnter = event => {
    const {key, shiftKey, isComposing} = event.nativeEvent;
    if (key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      send();
    }
  };

  return (
    <View>
      {skill && (
        <View style={styles.skill}>
          <Text variant={isLarge ? 'small' : 'label'} style={styles.fill}>
            {t(`assistant.skills.${skill}`)}
          </Text>
          <IconButton
            icon="x"
            label={t('common.cancel')}
            onPress={() => changeDraft({skill: undefined})}
          />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon="grid"
          tone="link"
          label={t('assistant.suggestions')}
          style={styles.button}
          onPress={onSuggest}
        />
        <View style={styles.fill}>
          <Field
            hideLabel
            ref={boxRef}
            label={t('assistant.message')}
            placeholder={
              isLarge
                ? undefined
                : t(`assistant.placeholder.${skill ?? 'chat'}`)
            }
            lines={isWriting ? (isLarge ? 2 : 3) : 1}
            rows={1}
            value={text}
            style={styles.box}
            onChangeText={typed => changeDraft({text: typed})}
            onKeyPress={sendOnEnter}
          />
        </View>
        <IconButton
          icon="send"
          tone="onAccent"
          label={t('assistant.send')}
          disabled={Boolean(problem)}
          style={[styles.button, styles.send]}
          onPress={send}
        />
      </View>
      {size.n >= COUNTED_FROM && (
        <Text
          center
          variant="small"
          tone={problem ? 'error' : 'muted'}
          role={problem ? 'alert' : undefined}>
          {t(problem ? 'assistant.tooLong' : 'assistant.length', size)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  skill: {flexDirection: 'row', alignItems: 'center', paddingStart: space.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.xs},
  fill: {flex: 1},
  box: {maxHeight: 150},
  button: {marginBottom: space.xs},
  send: {backgroundColor: colors.action},
});

export default Composer;
