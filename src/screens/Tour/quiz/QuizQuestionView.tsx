import type {QuizQuestion} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useLocale} from '../../../hooks/useLocale';
import {cardStyle, colors, MIN_TARGET_SIZE, PRESSED_OPACITY, spacing, tones} from '../../../styles/theme';

type ChoiceResult = 'unmarked' | 'correct' | 'incorrect';

const CHOICE_APPEARANCES: Record<ChoiceResult, {icon: IconName; color: string; backgroundColor: string}> = {
    unmarked: {icon: 'circle-outline', color: colors.secondaryText, backgroundColor: colors.card},
    correct: {icon: 'check-circle', ...tones.success},
    incorrect: {icon: 'close-circle', ...tones.error},
};

interface QuizQuestionViewProps {
    question: QuizQuestion;
    /** Null until the question is answered. */
    answerIndex: number | null;
    onAnswer(choiceIndex: number): void;
}

export function QuizQuestionView({question, answerIndex, onAnswer}: QuizQuestionViewProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const {prompt, choices, correctIndex} = question;
    const isAnswered = answerIndex !== null;
    const feedback =
        answerIndex === correctIndex
            ? t('tour.quiz.correct')
            : t('tour.quiz.incorrect', {answer: choices[correctIndex][locale]});
    useAnnouncement(isAnswered ? feedback : prompt[locale]);

    function getChoiceResult(choiceIndex: number): ChoiceResult {
        if (isAnswered && choiceIndex === correctIndex) {
            return 'correct';
        }
        return choiceIndex === answerIndex ? 'incorrect' : 'unmarked';
    }

    return (
        <>
            <AppText variant="title" role="heading">
                {prompt[locale]}
            </AppText>
            <View role="radiogroup" style={styles.choices}>
                {choices.map((choice, choiceIndex) => {
                    const {icon, color, backgroundColor} = CHOICE_APPEARANCES[getChoiceResult(choiceIndex)];
                    const isSelected = choiceIndex === answerIndex;
                    return (
                        <Pressable
                            key={choiceIndex}
                            role="radio"
                            aria-label={choice[locale]}
                            aria-checked={isSelected}
                            disabled={isAnswered}
                            onPress={() => onAnswer(choiceIndex)}
                            style={({pressed}) => [
                                styles.choice,
                                {backgroundColor},
                                isSelected && {borderColor: color},
                                pressed && styles.pressed,
                            ]}>
                            <Icon name={icon} size={24} color={color} />
                            <View style={styles.choiceText}>
                                <AppText variant="strong">{choice[locale]}</AppText>
                                {isSelected && (
                                    <AppText variant="caption" color={color}>
                                        {feedback}
                                    </AppText>
                                )}
                            </View>
                        </Pressable>
                    );
                })}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    choices: {gap: spacing.sm},
    choice: {
        ...cardStyle,
        minHeight: MIN_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
    },
    choiceText: {flex: 1},
    pressed: {opacity: PRESSED_OPACITY},
});
