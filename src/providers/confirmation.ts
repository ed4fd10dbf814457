import { createContext, useContext } from 'react';

export interface ConfirmationRequest {
    title: string;
    body: string;
    confirmLabel: string;
}

/** Resolves to true if the user confirms the destructive action. */
type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
    const requestConfirmation = useContext(ConfirmationContext);
    if (!requestConfirmation) throw new Error('ConfirmationContext has no provider');
    return requestConfirmation;
}
