import {formatYen} from '@tsumoreshi/core/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {presetOf} from '../../assets/wallpapers';
import {MedicalLink} from '../../components/medical-link';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {useBook} from '../../context/book.context';
import {useAppSelector} from '../../features/store';
import {useBudgets} from '../../hooks/use-budgets';
import {useCurrentPeriod} from '../../hooks/use-current-period';
import {useDateText} from '../../hooks/use-date-text';
import {useHouseholdNames} from '../../hooks/use-household';
import {useWallpaperPhoto} from '../../hooks/use-wallpaper-photo';
import {useAppNavigation} from '../../navigations/stack';
import {AboutGroup} from '../about/components/about-group';
import {SharingRow} from './components/sharing-row';
import {DeleteAccountModal} from './delete-account.modal';
import {DisplayModal} from './display.modal';
import {LinkedCardModal} from './linked-card.modal';
import {MonthStartModal} from './month-start.modal';
import {SignOutModal} from './sign-out.modal';

const MODALS = {
  monthStart: MonthStartModal,
  display: DisplayModal,
  card: LinkedCardModal,
  signOut: SignOutModal,
  deleteAccount: DeleteAccountModal,
};

export function SettingsMenuScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const dateText = useDateText();
  const period = useCurrentPeriod();
  const {wallpaperKey, cardLinkedAt, cardNumberMasked} = useBook().profile;
  const {language, appearance} = useAppSelector(state => state.preferences);
  const names = useHouseholdNames();
  const photo = useWallpaperPhoto();
  const overall = useBudgets(period).data?.find(
    budget => budget.categoryId === null,
  );
  const [open, setOpen] = useState<keyof typeof MODALS | null>(null);
  const OpenModal = open && MODALS[open];

  return (
    <Screen title={t('common.tabs.Settings')}>
      <RowGroup title={t('settings.groups.book')}>
        <GroupRow
          icon="speedometer-outline"
          title={t('settings.budgets.title')}
          note={
            overall ? formatYen(overall.amountYen) : t('settings.budgets.note')
          }
          onPress={() => navigate('Budgets')}
        />
        <GroupRow
          icon="calendar-outline"
          title={t('settings.monthStart.title')}
          note={dateText.period(period)}
          onPress={() => setOpen('monthStart')}
        />
        <GroupRow
          icon="pricetags-outline"
          title={t('settings.categories.title')}
          note={t('settings.categories.note')}
          onPress={() => navigate('Categories')}
        />
        <GroupRow
          icon="repeat"
          title={t('settings.recurring.title')}
          note={t('settings.recurring.note')}
          onPress={() => navigate('Recurring')}
        />
        <GroupRow
          icon="people-outline"
          title={t('household.title')}
          note={names || t('household.note')}
          onPress={() => navigate('Household')}
        />
      </RowGroup>
      <RowGroup title={t('settings.groups.look')}>
        <GroupRow
          icon="image-outline"
          tone="warning"
          title={t('settings.wallpaper.title')}
          note={t(
            `settings.wallpaper.names.${photo.uri ? 'photo' : presetOf(wallpaperKey)}`,
          )}
          onPress={() => navigate('Wallpaper')}
        />
        <GroupRow
          icon="language-outline"
          tone="warning"
          title={t('settings.display.title')}
          note={[...new Set([language, appearance])]
            .map(choice => t(`settings.display.${choice}`))
            .join(' · ')}
          onPress={() => setOpen('display')}
        />
      </RowGroup>
      <RowGroup title={t('settings.groups.data')}>
        <GroupRow
          icon="download-outline"
          tone="success"
          title={t('settings.import.title')}
          note={t('settings.import.note')}
          onPress={() => navigate('Import')}
        />
        <GroupRow
          icon="share-outline"
          tone="success"
          title={t('settings.export.title')}
          note={t('settings.export.note')}
          onPress={() => navigate('Export')}
        />
        <MedicalLink />
        <SharingRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.account')}>
        <GroupRow
          icon="card-outline"
          title={t(cardLinkedAt ? 'settings.card.title' : 'common.linkCard')}
          note={cardLinkedAt ? cardNumberMasked : t('home.unlinked')}
          onPress={() =>
            cardLinkedAt ? setOpen('card') : navigate('CardLink')
          }
        />
        <GroupRow
          icon="help-circle-outline"
          title={t('settings.faq.title')}
          note={t('settings.faq.note')}
          onPress={() => navigate('Faq')}
        />
        <GroupRow
          icon="log-out-outline"
          tone="muted"
          title={t('common.signOut')}
          onPress={() => setOpen('signOut')}
        />
        <GroupRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAccount.title')}
          onPress={() => setOpen('deleteAccount')}
        />
      </RowGroup>
      <AboutGroup title={t('account.about.title')} />
      {OpenModal && <OpenModal onClose={() => setOpen(null)} />}
    </Screen>
  );
}
