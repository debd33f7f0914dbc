import {actions} from '@exam-prep/core/sync';
import i18n from '../services/i18n';
import {commit} from './collection';
import {showError, showToast} from './toast';

/** Commits a deletion, reset or postponement, then shows `text` with Undo. Gives its changes. */
export const commitWithUndo = async (action, text) => {
  const changes = await commit(action);
  showToast(text, {
    label: i18n.t('common.undo'),
    onPress: () => commit(actions.undo(changes)).catch(showError),
  });
  return changes;
};
