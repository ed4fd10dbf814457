.shell {
    display: flex;
    flex: 1;
    gap: 32px;
    height: 100%;
    align-items: center;
    justify-content: center;
    background: #8a999e;
}
.phone {
    position: relative;
    width: 390px;
    height: min(844px, 100%);
    overflow: clip;
    border-radius: 24px;
    background: #0d0e0e;
}
.app {
    position: absolute;
    inset: 0;
}
/* A browser would scroll the sheet's container to a field that is focused while it slides in. */
.app [role='dialog'] > div {
    overflow: clip !important;
}
/* A text selection would end the drag. */
.app [role='slider'] {
    user-select: none;
}
.panel,
.system,
.vibration {
    box-sizing: border-box;
    font:
        14px/1.4 system-ui,
        sans-serif;
    color: #0d0e0e;
}
.panel,
.system section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 20px;
    border-radius: 16px;
    background: #fff;
}
.panel {
    width: 330px;
    max-height: 100%;
    overflow-y: auto;
}
.panel h1,
.panel p {
    margin: 0;
}
.panel h1 {
    font-size: 18px;
}
:is(.panel, .system) h2 {
    margin: 8px 0 0;
    font-size: 15px;
}
:is(.panel, .system) label {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: space-between;
    min-height: 26px;
}
:is(.panel, .system) button {
    padding: 10px;
    border: 0;
    border-radius: 8px;
    background: #e4ecea;
    color: #264653;
    font: inherit;
    cursor: pointer;
}
.panel select {
    max-width: 190px;
}
.buttons {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
}
.notification {
    text-align: start;
}
.notification strong {
    display: block;
}
.system {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    gap: 12px;
    justify-content: center;
    padding: 32px;
}
.system pre {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
}
.system.prompt {
    background: #0008;
}
.system.dark {
    background: #0d0e0e;
}
.system.dark > h2 {
    color: #fff;
    text-align: center;
}
.vibration {
    position: absolute;
    inset: 0;
    display: grid;
    place-content: center;
    border: 6px dashed #f59e0b;
    font-weight: bold;
    opacity: 0;
    pointer-events: none;
    animation: vibrate 0.4s 3;
}
@keyframes vibrate {
    50% {
        opacity: 1;
    }
}
.handle {
    display: none;
}

@media (max-width: 780px) {
    .phone {
        width: 100%;
        height: 100%;
        border-radius: 0;
    }
    .panel {
        position: fixed;
        left: 12px;
        max-width: calc(100% - 24px);
        max-height: 90%;
        box-shadow: 0 4px 24px #0008;
    }
    .panel:not(.open) {
        display: none;
    }
    /* Narrower than the app's 12 px margin, so that it covers no control. */
    .handle {
        position: fixed;
        top: 55%;
        left: 0;
        display: block;
        width: 10px;
        height: 56px;
        padding: 0;
        border: 0;
        border-radius: 0 8px 8px 0;
        background: #26465399;
        cursor: pointer;
    }
}
