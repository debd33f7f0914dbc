import {Suspense, lazy} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Loading, Screen} from '../../components';
import {useSession} from '../../store/session';

/** (name in screens.js) → that screen, whose code runs only once a member of staff opens it. */
export const staffScreen = name => {
  const Loaded = lazy(async () => ({
    default: (await import('./screens'))[name],
  }));
  const StaffScreen = props => {
    const {t} = useTranslation();
    const isStaff = useSession(state => state.user?.staff);
    const standIn = (
      <Screen title={t('editor.title')}>
        {isStaff ? (
          <Loading />
        ) : (
          <EmptyState icon="lock" title={t('errors.staff_only')} />
        )}
      </Screen>
    );
    return isStaff ? (
      <Suspense fallback={standIn}>
        <Loaded {...props} />
      </Suspense>
    ) : (
      standIn
    );
  };
  return StaffScreen;
};
