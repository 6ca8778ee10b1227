body {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    align-items: flex-start;
    gap: 32px;
    margin: 0;
    padding: 20px;
    background: #e9ebf4;
    color: #111827;
    font:
        14px/1.45 Inter-Medium,
        sans-serif;
}
iframe {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 0;
    border-radius: 28px;
    box-shadow: 0 8px 30px #11182726;
}
aside {
    display: grid;
    align-content: start;
    gap: 12px;
    width: 420px;
    max-height: calc(100vh - 40px);
    overflow-y: auto;
}
section {
    padding: 16px;
    border-radius: 14px;
    background: #fff;
}
h2 {
    margin: 0 0 8px;
    font: 16px Inter-ExtraBold;
}
strong {
    font: inherit;
    font-family: Inter-Bold;
}
small {
    display: block;
    color: #626875;
}
ul {
    margin: 0;
    padding: 0;
    list-style: none;
    max-height: 140px;
    overflow-y: auto;
}
li {
    padding: 8px 0;
    border-top: 1px solid #e5e7eb;
    overflow-wrap: anywhere;
}
p {
    margin: 4px 0 0;
    white-space: pre-line;
}
code {
    color: #4f46e5;
    font: inherit;
    user-select: all;
}
.fields {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: end;
    gap: 8px;
    margin-bottom: 8px;
}
input,
select,
button {
    box-sizing: border-box;
    width: 100%;
    height: 36px;
    padding: 0 8px;
    border: 1px solid #8a909c;
    border-radius: 8px;
    background: #fff;
    font: inherit;
}
button {
    border: 0;
    background: #4f46e5;
    color: #fff;
    font-family: Inter-Bold;
    cursor: pointer;
}
.accepted {
    color: #0b7d57;
}
.refused {
    color: #d11212;
}
@media (min-width: 1240px) {
    aside {
        grid-template-columns: 420px 330px;
        width: auto;
    }
    [aria-label='Who can sign in'] {
        grid-area: 1 / 2 / span 2;
    }
    [aria-label='Who can sign in'] ul {
        max-height: calc(100vh - 104px);
    }
}
