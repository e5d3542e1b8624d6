import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {promptStore} from './prompts';

export function PromptView(): ReactElement | null {
    const prompt = useStore(promptStore, ({prompts}) => prompts.at(-1));
    if (!prompt) {
        return null;
    }
    return (
        <div className="prompt-backdrop">
            <div className={`prompt ${prompt.layout}`} role="alertdialog" aria-modal aria-label={prompt.title}>
                <h2>{prompt.title}</h2>
                <p>{prompt.message}</p>
                {prompt.choices.map(({label, detail, isDestructive}, choiceIndex) => (
                    <button
                        key={label}
                        className={isDestructive ? 'destructive' : undefined}
                        onClick={() => prompt.selectChoice(choiceIndex)}>
                        {label} {detail && <small>{detail}</small>}
                    </button>
                ))}
            </div>
        </div>
    );
}
