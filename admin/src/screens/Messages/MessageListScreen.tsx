import {messageReplySchema, messageStatusSchema, type OperatorMessage} from '@miette/domain/operator';
import {Box, Button, Stack, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {ListBase, RecordsIterator} from 'react-admin';
import {sendOperatorRequest} from '../../api/apiClient';
import {ActionButton, BookingLinkButton} from '../../components/buttons';
import {ListContent, ROWS_PER_PAGE} from '../../components/ListContent';
import {Page} from '../../components/Page';
import {Section} from '../../components/Section';
import {StatusTabs} from '../../components/StatusTabs';
import {FormDialog} from '../../forms/FormDialog';
import {StringInput} from '../../forms/StringInput';
import {useSchemaForm} from '../../forms/useSchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {useReportSuccess} from '../../hooks/useReportSuccess';

function QuotedText({caption, text}: {caption: string; text: string}): ReactElement {
    return (
        <Box
            sx={{
                maxWidth: 760,
                maxHeight: 240,
                overflowY: 'auto',
                p: 2,
                borderRadius: 1.5,
                bgcolor: 'background.default',
            }}>
            <Typography variant="body2" color="textSecondary" gutterBottom>
                {caption}
            </Typography>
            <Typography sx={{whiteSpace: 'pre-wrap'}}>{text}</Typography>
        </Box>
    );
}

function ReplyDialog({message, onClose}: {message: OperatorMessage; onClose: () => void}): ReactElement {
    const {translate} = useI18n();
    const reportSuccess = useReportSuccess();
    const form = useSchemaForm(messageReplySchema, {body: ''});

    async function sendReply(reply: {body: string}): Promise<void> {
        await sendOperatorRequest('POST', `/messages/${message.id}/replies`, reply);
        reportSuccess('messages.replySent');
    }

    return (
        <FormDialog
            title={translate('messages.replyTitle', {email: message.email})}
            submitLabel={translate('messages.send')}
            form={form}
            onSubmit={sendReply}
            onClose={onClose}>
            <QuotedText caption={message.subject} text={message.body} />
            <StringInput
                source="body"
                label={translate('messages.replyBody')}
                helperText={translate(`messages.languageHints.${message.locale}`)}
                multiline
                minRows={6}
                autoFocus
            />
        </FormDialog>
    );
}

function MessageCard({message, onReply}: {message: OperatorMessage; onReply: () => void}): ReactElement {
    const {translate, formatTimestamp} = useI18n();
    const isOpen = message.status === 'open';
    return (
        <Section title={message.subject} hint={`${message.email} · ${formatTimestamp(message.createdAt)}`}>
            <Typography sx={{maxWidth: 760, whiteSpace: 'pre-wrap'}}>{message.body}</Typography>
            {message.replies.map(reply => (
                <QuotedText
                    key={reply.id}
                    caption={`${reply.repliedBy} · ${formatTimestamp(reply.createdAt)}`}
                    text={reply.body}
                />
            ))}
            <Stack direction="row" spacing={1} sx={{flexWrap: 'wrap'}}>
                <Button variant="contained" onClick={onReply}>
                    {translate('messages.reply')}
                </Button>
                <ActionButton
                    variant="outlined"
                    sendRequest={() =>
                        sendOperatorRequest('PUT', `/messages/${message.id}/status`, {
                            status: isOpen ? 'closed' : 'open',
                        })
                    }
                    successKey="common.saved">
                    {translate(isOpen ? 'messages.close' : 'messages.reopen')}
                </ActionButton>
                {message.bookingId && <BookingLinkButton bookingId={message.bookingId} />}
            </Stack>
        </Section>
    );
}

export function MessageListScreen(): ReactElement {
    const {translate} = useI18n();
    // The dialog is outside the list, so that its text survives a refetch that removes the message.
    const [answeredMessage, setAnsweredMessage] = useState<OperatorMessage | null>(null);
    return (
        <Page title={translate('messages.title')}>
            <ListBase perPage={ROWS_PER_PAGE} storeKey={false}>
                <StatusTabs
                    tabs={messageStatusSchema.options.map(status => ({
                        status,
                        label: translate(`messages.statuses.${status}`),
                    }))}
                />
                <ListContent emptyTitle={translate('messages.emptyTitle')} emptyHint={translate('messages.emptyHint')}>
                    <RecordsIterator<OperatorMessage>
                        render={message => (
                            <MessageCard message={message} onReply={() => setAnsweredMessage(message)} />
                        )}
                    />
                </ListContent>
            </ListBase>
            {answeredMessage && <ReplyDialog message={answeredMessage} onClose={() => setAnsweredMessage(null)} />}
        </Page>
    );
}
