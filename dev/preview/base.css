@font-face {
    font-family: Poppins-Regular;
    src: url("../../assets/fonts/Poppins-Regular.ttf");
}

@font-face {
    font-family: Poppins-Medium;
    src: url("../../assets/fonts/Poppins-Medium.ttf");
}

@font-face {
    font-family: Poppins-SemiBold;
    src: url("../../assets/fonts/Poppins-SemiBold.ttf");
}

@font-face {
    font-family: Poppins-Bold;
    src: url("../../assets/fonts/Poppins-Bold.ttf");
}

@font-face {
    font-family: MaterialDesignIcons;
    src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

* {
    box-sizing: border-box;
}

body {
    margin: 0;
    overflow: hidden;
    color: var(--text);
    font:
        14px/1.5 Poppins-Regular,
        sans-serif;
}

#root {
    display: flex;
    flex-direction: column;
    height: 100dvh;
}

.title {
    margin: 0;
    font: 18px/1.4 Poppins-SemiBold;
}

.hint {
    margin: 0;
    color: var(--secondaryText);
    font-size: 12px;
}

.button {
    position: relative;
    padding: 9px 14px;
    border: 1px solid var(--primaryOutline);
    border-radius: 12px;
    background: var(--surface);
    color: var(--link);
    font: 13px/1.5 Poppins-SemiBold;
    white-space: nowrap;
    cursor: pointer;

    &:hover {
        border-color: var(--primary);
    }

    &.filled {
        border-color: var(--primary);
        background: var(--primary);
        color: var(--inverseText);
    }

    &:disabled {
        opacity: 0.4;
        cursor: default;
    }
}

/* Covers its label, so that the label is the visible control. */
.overlay-input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
}

label:has(.overlay-input:focus-visible) {
    outline: 2px solid var(--primary);
}

.setting {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 0;
    font-size: 13px;

    > span {
        width: 100px;
    }
}

.segments {
    display: flex;
    flex: 1 1 300px;
    padding: 3px;
    border-radius: 10px;
    background: var(--divider);

    label {
        position: relative;
        flex: auto;
        padding: 5px 4px;
        border-radius: 8px;
        color: var(--secondaryText);
        font: 12px/1.5 Poppins-Medium;
        text-align: center;
        white-space: nowrap;
    }

    label:has(:checked) {
        background: var(--surface);
        box-shadow: 0 1px 3px rgb(0 0 0 / 15%);
        color: var(--link);
    }
}
