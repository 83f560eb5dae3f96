import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { ScrollBody } from '../../components';
import { ROUTES } from '../../navigation/routeNames';
import { useServices } from '../../services/ServicesContext';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { ConvertActions } from './ConvertActions';
import { ConvertBenefits } from './ConvertBenefits';
import { ConvertFields } from './ConvertFields';
import { QuoteCard } from './QuoteCard';
import { QuoteError } from './QuoteError';
import { RecentConversions } from './RecentConversions';
import { useConvertForm } from './useConvertForm';
import { useQuoteFlow } from './useQuoteFlow';

function ConvertForm(routePair) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const form = useConvertForm(routePair);
  const flow = useQuoteFlow(form.values);

  function handleGetQuote() {
    Keyboard.dismiss();
    flow.requestQuote(form.values);
  }

  function handleUseAmount(fromAmount) {
    form.setFromAmount(fromAmount);
    flow.requestQuote({ ...form.values, fromAmount });
  }

  async function handleConfirm() {
    const { data: conversion } = await flow.executeQuote();
    haptics.trigger(conversion ? 'success' : 'error');
    if (conversion) {
      form.setFromAmount('');
      dispatch(api.util.upsertQueryData('getConversion', { id: conversion.id }, conversion));
      navigation.navigate(ROUTES.conversionDetail, { quoteId: conversion.id, isResult: true });
    }
  }

  return (
    <ScrollBody
      isTab
      contentStyle={styles.content}
      footer={
        <ConvertActions
          flow={flow}
          isFormValid={form.isValid}
          onGetQuote={handleGetQuote}
          onConfirm={handleConfirm}
        />
      }
    >
      <ConvertFields
        form={form}
        quotedAmount={flow.status === 'expired' ? undefined : flow.quote?.toAmount}
        isSubmitted={flow.status === 'submitted'}
      />
      {flow.quoteError && (
        <QuoteError error={flow.quoteError} pair={form.values} onUseAmount={handleUseAmount} />
      )}
      {flow.quote ? (
        <QuoteCard
          quote={flow.quote}
          status={flow.status}
          remainingSeconds={flow.remainingSeconds}
        />
      ) : (
        <ConvertBenefits />
      )}
      <RecentConversions isHiddenWhenEmpty={Boolean(flow.quote)} />
    </ScrollBody>
  );
}

/** The Convert half of the Trade tab. The props are the route's params. Signing out clears the form. */
export function ConvertPanel({ fromAsset, toAsset }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return <ConvertForm key={isSignedIn} fromAsset={fromAsset} toAsset={toAsset} />;
}

const styles = StyleSheet.create({ content: { gap: 14 } });
