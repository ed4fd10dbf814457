export function Toggle({
    label,
    value,
    onChange,
}: {
    label: string;
    value: boolean;
    onChange(value: boolean): void;
}) {
    return (
        <label>
            {label}
            <input
                type="checkbox"
                checked={value}
                onChange={(event) => onChange(event.target.checked)}
            />
        </label>
    );
}

interface SelectProps<Value extends string> {
    label: string;
    value: Value;
    options: Record<Value, string>;
    onChange(value: Value): void;
}

export function Select<Value extends string>({
    label,
    value,
    options,
    onChange,
}: SelectProps<Value>) {
    return (
        <label>
            {label}
            <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
                {Object.entries<string>(options).map(([option, text]) => (
                    <option key={option} value={option}>
                        {text}
                    </option>
                ))}
            </select>
        </label>
    );
}
