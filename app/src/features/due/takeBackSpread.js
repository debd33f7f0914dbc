import i18n from '../../services/i18n';
import {undoSpread} from '../../store/spreads';
import {showError, showToast} from '../../store/toast';

export const takeBackSpread = id =>
  undoSpread(id).then(
    count => showToast(i18n.t('spread.undone', {n: count})),
    showError,
  );
