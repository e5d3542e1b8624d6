import type {ReactElement, ReactNode} from 'react';

export function ControlGroup({title, children}: {title: string; children: ReactNode}): ReactElement {
    return (
        <section className="group" aria-label={title}>
            <h2>{title}</h2>
            {children}
        </section>
    );
}

interface InputProps<Value> {
    label: string;
    value: Value;
    onChange(value: Value): void;
}

export function Switch({label, value, onChange}: InputProps<boolean>): ReactElement {
    return (
        <label className="row">
            {label}
            <input type="checkbox" role="switch" checked={value} onChange={event => onChange(event.target.checked)} />
        </label>
    );
}

export function SegmentedControl<Value>({
    label,
    value,
    options,
    onChange,
}: InputProps<Value> & {options: [value: NoInfer<Value>, label: string][]}): ReactElement {
    return (
        <div className="row" role="group" aria-label={label}>
            {label}
            <div className="segments">
                {options.map(([optionValue, optionLabel]) => (
                    <button
                        key={optionLabel}
                        aria-pressed={optionValue === value}
                        onClick={() => onChange(optionValue)}>
                        {optionLabel}
                    </button>
                ))}
            </div>
        </div>
    );
}
