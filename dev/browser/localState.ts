export function readLocalState<State>(key: string): Partial<State> {
    return JSON.parse(localStorage.getItem(key) ?? '{}');
}

export function writeLocalState(key: string, state: object): void {
    localStorage.setItem(key, JSON.stringify(state));
}
