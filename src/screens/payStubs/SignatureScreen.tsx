import {type ReactElement, useState} from 'react';
import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {useFileUpload} from '../../api/files';
import {useApiMutation} from '../../api/mutations';
import {usePayStubQuery} from '../../api/payStubs';
import {
  AppText,
  FormScreen,
  IconButton,
  SectionTitle,
  SegmentedField,
  TextField,
  useAppForm,
} from '../../components';
import {FieldFrame} from '../../components/form/FieldFrame';
import {spacing} from '../../constants/theme';
import type {ScreenProps} from '../../navigation/types';
import type {LocalFile} from '../../services/types';
import {useServices} from '../../store/contexts';
import {buildChoiceSchema, buildTextSchema, yup} from '../../utils/validation';
import {usePeriodTitle} from './usePeriodTitle';

const signatureSchema = yup.object({
  stance: buildChoiceSchema<'agree' | 'disagree'>(),
  comment: buildTextSchema(2000).when('stance', {
    is: 'disagree',
    then: schema => schema.required(),
  }),
  // Named as the API's field, so that the server's refusal of a drawing is shown under the pad.
  signature_key: yup.mixed<LocalFile>().required('signature_empty'),
});

type SignatureValues = yup.InferType<typeof signatureSchema>;

export function SignatureScreen({
  navigation,
  route,
}: ScreenProps<'PayStubSignature'>): ReactElement {
  const {t} = useTranslation();
  // A resend changes the version while this screen is open. The stub's file never changes.
  const stub = usePayStubQuery(route.params.stub.id).data ?? route.params.stub;
  const getPeriodTitle = usePeriodTitle();
  const uploadFile = useFileUpload();
  const signStub = useApiMutation('post', '/pay-stubs/{id}/sign');
  const form = useAppForm(signatureSchema, {
    stance: 'agree',
    comment: '',
    signature_key: undefined,
  });
  const {control} = form;
  const stance = useWatch({control, name: 'stance'});

  async function submitSignature(values: SignatureValues) {
    const isInAgreement = values.stance === 'agree';
    const signed = await signStub({
      path: {id: stub.id},
      body: {
        signature_key: await uploadFile(values.signature_key),
        in_agreement: isInAgreement,
        comment: isInAgreement ? undefined : values.comment,
        version: stub.version,
      },
    });
    navigation.replace('PayStubSigned', {stub: signed});
  }

  return (
    <FormScreen
      title={t('payStubs.signature.title')}
      form={form}
      submitLabel={t(`payStubs.signature.submit.${stance}`)}
      summary={<SignatureField control={control} />}
      onSubmit={submitSignature}>
      <SectionTitle icon="file-sign" title={getPeriodTitle(stub)} />
      <SegmentedField
        control={control}
        name="stance"
        label={t('payStubs.signature.stance')}
        options={(['agree', 'disagree'] as const).map(value => ({
          value,
          label: t(`payStubs.signature.stances.${value}`),
        }))}
      />
      {stance === 'disagree' && (
        <TextField
          control={control}
          name="comment"
          label={t('payStubs.signature.comment')}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      )}
      <AppText color="textMuted">{t('payStubs.signature.effect')}</AppText>
    </FormScreen>
  );
}

/**
 * Render it outside the form's scroll view, which would handle strokes as scroll gestures.
 * It collapses while the keyboard is open.
 */
function SignatureField({control}: {control: Control<SignatureValues>}) {
  const {t} = useTranslation();
  const {SignaturePad} = useServices();
  const {field, fieldState} = useController({control, name: 'signature_key'});
  const [clearCount, setClearCount] = useState(0);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  function clearDrawing() {
    field.onChange(null);
    setClearCount(clearCount + 1);
  }

  return (
    <View style={[styles.field, isKeyboardVisible && styles.collapsed]}>
      <FieldFrame label={t('payStubs.signature.draw')} errorCode={fieldState.error?.message}>
        <View style={styles.pad}>
          <SignaturePad key={clearCount} onChange={field.onChange} />
        </View>
        <View style={styles.clearButton}>
          <IconButton
            icon="eraser"
            color="primary"
            label={t('payStubs.signature.clear')}
            onPress={clearDrawing}
          />
        </View>
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.gutter, marginVertical: spacing.sm},
  collapsed: {height: 0, overflow: 'hidden'},
  pad: {flex: 1, height: 190},
  clearButton: {position: 'absolute', top: 0, right: 0},
});
