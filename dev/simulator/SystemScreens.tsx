import { useEffect, useState } from 'react';
import type { PermissionPrompt, PromptAnswer, SimulatedPhone } from '../standIns/SimulatedPhone';
import { SystemSettings } from './SystemSettings';
import type { TrailSimulator } from './TrailSimulator';
import { useSimulatorState } from './useSimulatorState';

const PROMPTS: Record<
    PermissionPrompt,
    { question: string; answers: Partial<Record<PromptAnswer, string>> }
> = {
    location: {
        question: 'Allow Tarnway to use your location?',
        answers: {
            allow: 'While using the app',
            allowOnce: 'Only this time',
            approximate: 'Approximate only',
            deny: 'Don’t allow',
        },
    },
    background: {
        question: 'Allow location in the background?',
        answers: { allow: 'Always allow', deny: 'Don’t allow' },
    },
    notifications: {
        question: 'Allow Tarnway to send notifications?',
        answers: { allow: 'Allow notifications', deny: 'Don’t allow' },
    },
};

function PermissionDialog({ phone }: { phone: SimulatedPhone }) {
    const [pending, setPending] = useState<{
        prompt: PermissionPrompt;
        resolve(answer: PromptAnswer): void;
    } | null>(null);
    useEffect(
        () =>
            phone.setPromptHandler(
                (prompt) => new Promise((resolve) => setPending({ prompt, resolve })),
            ),
        [phone],
    );
    if (!pending) return null;

    const { question, answers } = PROMPTS[pending.prompt];
    const submitAnswer = (answer: PromptAnswer) => {
        setPending(null);
        pending.resolve(answer);
    };
    return (
        <div className="system prompt">
            <section>
                <h2>{question}</h2>
                {Object.entries(answers).map(([answer, label]) => (
                    <button key={answer} onClick={() => submitAnswer(answer as PromptAnswer)}>
                        {label}
                    </button>
                ))}
            </section>
        </div>
    );
}

export function NotificationList({ simulator }: { simulator: TrailSimulator }) {
    const { phone } = simulator;
    const { alertNotification, statusNotification } = useSimulatorState(simulator).phoneState;
    const openApp = () => {
        phone.updateState({ isScreenOn: true, isAppOpen: true });
        phone.events.emit('notificationTapped');
    };
    return [alertNotification, statusNotification].map(
        (notification, index) =>
            notification && (
                <button key={index} className="notification" dir="auto" onClick={openApp}>
                    <strong>{notification.title}</strong> {notification.body}
                </button>
            ),
    );
}

/** What the operating system draws over or instead of the app. */
export function SystemScreens({ simulator }: { simulator: TrailSimulator }) {
    const { phone } = simulator;
    const { phoneState: state } = useSimulatorState(simulator);
    return (
        <>
            <PermissionDialog phone={phone} />
            {state.outgoingText !== null && (
                <div className="system prompt">
                    <section>
                        <h2>Handed to another app</h2>
                        <pre dir="auto">{state.outgoingText}</pre>
                        <button onClick={() => phone.updateState({ outgoingText: null })}>
                            Back to Tarnway
                        </button>
                    </section>
                </div>
            )}
            {state.isSettingsOpen && <SystemSettings phone={phone} state={state} />}
            {!(state.isScreenOn && state.isAppOpen) && (
                <div className="system dark">
                    <h2>{state.isScreenOn ? 'Tarnway is closed' : 'The screen is off'}</h2>
                    <NotificationList simulator={simulator} />
                    <button
                        onClick={() => phone.updateState({ isScreenOn: true, isAppOpen: true })}
                    >
                        Open Tarnway
                    </button>
                </div>
            )}
        </>
    );
}
