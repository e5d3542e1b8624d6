import {MAX_QUIZ_QUESTION_COUNT} from '@miette/domain';
import {MAX_CHOICE_COUNT, MIN_CHOICE_COUNT} from '@miette/domain/operator';
import RemoveIcon from '@mui/icons-material/Close';
import DeleteIcon from '@mui/icons-material/DeleteOutline';
import {Box, Card, Radio, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useController, useFieldArray} from 'react-hook-form';
import {AddButton, TooltipButton} from '../../components/buttons';
import {Section} from '../../components/Section';
import {FieldError} from '../../forms/SchemaForm';
import {TranslatedInput} from '../../forms/StringInput';
import {useI18n} from '../../hooks/useI18n';
import {createEmptyText} from './tourFormValues';

interface QuestionEditorProps {
    path: string;
    title: string;
    onRemove: () => void;
}

function QuestionEditor({path, title, onRemove}: QuestionEditorProps): ReactElement {
    const {translate} = useI18n();
    const choices = useFieldArray({name: `${path}.choices`});
    const correctIndex = useController<Record<string, number>>({name: `${path}.correctIndex`}).field;

    function removeChoice(index: number): void {
        choices.remove(index);
        if (index < correctIndex.value) {
            correctIndex.onChange(correctIndex.value - 1);
        }
    }

    return (
        <Card role="group" aria-label={title} sx={{p: 2, borderRadius: 1.5}}>
            <Stack spacing={2}>
                <Stack direction="row" sx={{alignItems: 'center', justifyContent: 'space-between'}}>
                    <Typography variant="h3">{title}</Typography>
                    <TooltipButton
                        label={translate('tours.quiz.removeQuestion')}
                        icon={DeleteIcon}
                        onClick={onRemove}
                    />
                </Stack>
                <TranslatedInput source={`${path}.prompt`} label={translate('tours.quiz.prompt')} minRows={2} />
                {choices.fields.map((choice, index) => (
                    <Stack key={choice.id} direction="row" spacing={1} sx={{alignItems: 'flex-start'}}>
                        <Radio
                            name={correctIndex.name}
                            color="success"
                            size="small"
                            checked={index === correctIndex.value}
                            onChange={() => correctIndex.onChange(index)}
                            slotProps={{
                                input: {'aria-label': translate('tours.quiz.correctChoice', {number: index + 1})},
                            }}
                        />
                        <Box sx={{flex: 1}}>
                            <TranslatedInput
                                source={`${path}.choices.${index}`}
                                label={translate('tours.listItems.choices', {number: index + 1})}
                            />
                        </Box>
                        <TooltipButton
                            label={translate('tours.quiz.removeChoice')}
                            icon={RemoveIcon}
                            disabled={choices.fields.length <= MIN_CHOICE_COUNT || index === correctIndex.value}
                            onClick={() => removeChoice(index)}
                        />
                    </Stack>
                ))}
                <FieldError name={`${path}.choices`} />
                <FieldError name={correctIndex.name} />
                <AddButton
                    disabled={choices.fields.length >= MAX_CHOICE_COUNT}
                    onClick={() => choices.append(createEmptyText())}>
                    {translate('tours.quiz.addChoice')}
                </AddButton>
            </Stack>
        </Card>
    );
}

export function QuizSection({path}: {path: string}): ReactElement {
    const {translate} = useI18n();
    const source = `${path}.quizQuestions`;
    const {fields, append, remove} = useFieldArray({name: source});
    return (
        <Section title={translate('tours.fields.quizQuestions')} hint={translate('tours.hints.quiz')}>
            {fields.map((field, index) => (
                <QuestionEditor
                    key={`${field.id}.${index}`}
                    path={`${source}.${index}`}
                    title={translate('tours.listItems.quizQuestions', {number: index + 1})}
                    onRemove={() => remove(index)}
                />
            ))}
            <AddButton
                variant="outlined"
                disabled={fields.length >= MAX_QUIZ_QUESTION_COUNT}
                onClick={() =>
                    append({
                        prompt: createEmptyText(),
                        choices: [createEmptyText(), createEmptyText()],
                        correctIndex: 0,
                    })
                }>
                {translate('tours.quiz.addQuestion')}
            </AddButton>
            <FieldError name={source} />
        </Section>
    );
}
