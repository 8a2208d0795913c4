.desktop {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(12px, 4vw, 56px);
    height: 100%;
    padding: 0 12px;
    background: #dde3ea;
}

.phone-frame {
    flex: none;
    box-sizing: content-box;
    max-height: calc(100% - 44px);
    border: 10px solid #15191e;
    border-radius: 42px;
    background: var(--primary);
    box-shadow: 0 20px 50px rgb(20 40 70 / 30%);
}

.control-panel {
    display: grid;
    gap: 10px;
    width: 480px;
    max-height: 100%;
    padding: 12px 4px;
    overflow-y: auto;

    header {
        display: grid;
        grid-template-columns: auto 1fr auto;
        align-items: center;
        gap: 12px;
    }

    section {
        display: grid;
        gap: 6px;
        padding: 12px 16px;
        border-radius: 16px;
        background: var(--surface);
        box-shadow: 0 1px 3px rgb(0 0 0 / 10%);
    }

    h2 {
        margin: 0;
        font: 14px/1.5 Poppins-SemiBold;
    }

    ol {
        padding-left: 18px;
    }

    code,
    strong {
        color: var(--text);
        font-family: Poppins-Medium;
        font-weight: normal;
    }

    code {
        user-select: all;
    }

    form {
        display: flex;
        gap: 8px;
    }

    form input {
        flex: 1;
        min-width: 0;
        padding: 0 12px;
        border: 1px solid var(--outline);
        border-radius: 8px;
        font: 13px Poppins-Regular;
    }
}

.roles {
    display: flex;
    gap: 6px;

    button {
        display: grid;
        flex: 1;
        justify-items: center;
        gap: 2px;
        padding: 9px 0 7px;
        border: 1px solid transparent;
        border-radius: 12px;
        font: 12px/1.5 Poppins-Medium;
        cursor: pointer;
    }

    button:hover {
        border-color: currentcolor;
    }
}
