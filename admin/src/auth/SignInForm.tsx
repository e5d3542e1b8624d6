import {codeRequestSchema, codeVerificationSchema, type CodeVerification} from '@miette/domain';
import {Button, Stack, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {sendRequest} from '../api/apiClient';
import {SchemaForm, SubmitButton, SubmitError} from '../forms/SchemaForm';
import {StringInput} from '../forms/StringInput';
import {useSchemaForm} from '../forms/useSchemaForm';
import {useI18n} from '../hooks/useI18n';

const emailFormSchema = codeRequestSchema.pick({email: true});

function EmailStep({initialEmail, onSent}: {initialEmail: string; onSent: (email: string) => void}): ReactElement {
    const {translate, locale} = useI18n();
    const form = useSchemaForm(emailFormSchema, {email: initialEmail});

    async function requestCode({email}: {email: string}): Promise<void> {
        await sendRequest('POST', '/auth/code/request', {email, locale});
        onSent(email);
    }

    return (
        <SchemaForm form={form} onSubmit={requestCode}>
            <Stack spacing={2}>
                <Typography color="textSecondary">{translate('signIn.emailHint')}</Typography>
                <StringInput
                    source="email"
                    label={translate('common.email')}
                    type="email"
                    autoComplete="email"
                    autoFocus
                />
                <SubmitError />
                <SubmitButton size="large">{translate('signIn.sendCode')}</SubmitButton>
            </Stack>
        </SchemaForm>
    );
}

interface CodeStepProps {
    email: string;
    onVerify: SignInFormProps['onVerify'];
    onBack: () => void;
}

function CodeStep({email, onVerify, onBack}: CodeStepProps): ReactElement {
    const {translate} = useI18n();
    const form = useSchemaForm(codeVerificationSchema, {email, code: ''});
    return (
        <SchemaForm form={form} onSubmit={onVerify}>
            <Stack spacing={2}>
                <Typography color="textSecondary">{translate('signIn.codeHint', {email})}</Typography>
                <StringInput
                    source="code"
                    label={translate('signIn.code')}
                    autoComplete="one-time-code"
                    autoFocus
                    slotProps={{htmlInput: {inputMode: 'numeric'}}}
                />
                <SubmitError />
                <SubmitButton size="large">{translate('signIn.submit')}</SubmitButton>
                <Button onClick={onBack}>{translate('signIn.requestAnotherCode')}</Button>
            </Stack>
        </SchemaForm>
    );
}

interface SignInFormProps {
    initialEmail: string;
    onVerify: (verification: CodeVerification) => Promise<void>;
}

export function SignInForm({initialEmail, onVerify}: SignInFormProps): ReactElement {
    const [{email, isCodeSent}, setStep] = useState({email: initialEmail, isCodeSent: false});
    return isCodeSent ? (
        <CodeStep email={email} onVerify={onVerify} onBack={() => setStep({email, isCodeSent: false})} />
    ) : (
        <EmailStep initialEmail={email} onSent={recipient => setStep({email: recipient, isCodeSent: true})} />
    );
}
