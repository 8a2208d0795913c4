/* Shown until main.jsx renders, so the theme's variables and fonts are not yet defined. */
.launch-screen {
    position: fixed;
    inset: 0;
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 16px;
    background: #1976d2;
    color: #fff;
    font: 14px sans-serif;
}
