import {useMutation} from '@tanstack/react-query';
import {cardLinkSchema} from '@tsumoreshi/core/api/profile';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {ErrorNotice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {FormField} from '../../components/text-field';
import {useBook} from '../../context/book.context';
import {useServices} from '../../context/services.context';
import {useToast} from '../../context/toast.context';
import {useErrorText} from '../../hooks/use-error-text';
import {usePartners} from '../../hooks/use-partners';
import {useLinkCard} from '../../hooks/use-profile';
import {useSchemaForm} from '../../hooks/use-schema-form';
import type {ScreenProps} from '../../models/routes';
import {AboutButton} from '../about/components/about-button';
import {CardFace} from './components/card-face';
import {DeleteAccountButton} from './components/delete-account-button';
import {SignOutButton} from './components/sign-out-button';

export function CardLinkScreen({navigation}: ScreenProps<'CardLink'>) {
  const {t} = useTranslation();
  const {backend, links} = useServices();
  const {profile} = useBook();
  const partners = usePartners().data;
  const linkCard = useLinkCard();
  const toast = useToast();
  const errorText = useErrorText();
  const form = useSchemaForm(cardLinkSchema, {cardNumber: ''});
  const isGate = profile.cardNumberMasked === '';
  const replacing = profile.cardLinkedAt !== null;

  const openRegistration = useMutation({
    mutationFn: async () =>
      links.openInBrowser(
        (partners ?? (await backend.readPartners())).cardRegistrationUrl,
      ),
  });

  const submit = form.handleSubmit(async ({cardNumber}) => {
    try {
      await linkCard.mutateAsync(cardNumber);
    } catch (error) {
      form.setError('cardNumber', {message: errorText(error)});
      return;
    }
    toast({message: t('account.card.linked')});
    if (!isGate) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      book={false}
      back={!isGate}
      title={t(replacing ? 'account.card.replace' : 'account.card.title')}
      footer={
        <Button
          icon="link"
          label={t('account.card.submit')}
          busy={linkCard.isPending}
          onPress={submit}
        />
      }>
      <CardFace
        programme={partners?.programmeName ?? t('account.card.programme')}
        typed={form.watch('cardNumber')}
      />
      <AppText tone="muted" className="text-center">
        {t(replacing ? 'account.card.replaceIntro' : 'account.card.intro')}
      </AppText>
      <FormField
        control={form.control}
        name="cardNumber"
        label={t('account.card.number')}
        hint={t('account.card.hint')}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <View className="gap-2">
        <AppText variant="note" tone="muted" className="text-center">
          {t('account.card.noCard')}
        </AppText>
        <Button
          small
          variant="outline"
          icon="open-outline"
          label={t('account.card.register')}
          onPress={openRegistration.mutate}
        />
        <ErrorNotice error={openRegistration.error} />
        {isGate && (
          <View>
            <SignOutButton />
            <AboutButton />
            <DeleteAccountButton />
          </View>
        )}
      </View>
    </Screen>
  );
}
