.panel {
    padding: 4px 20px;
    overflow-y: auto;
    background: rgb(var(--surface));
}

.panel > * {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding: 14px 0;
}

.panel section {
    border-top: 1px solid rgb(var(--divider));
}

.panel h1 {
    font-size: 24px;
    font-weight: 700;
}

.panel h2 {
    font-size: 15px;
    font-weight: 600;
}

.panel p {
    font-size: 13px;
    color: rgb(var(--muted));
}

.panel [role="alert"] {
    color: rgb(var(--danger));
    overflow-wrap: anywhere;
}

.panel ol {
    padding-left: 20px;
    list-style: decimal;
}

.panel button:hover {
    opacity: 0.8;
}

.panel button:disabled {
    opacity: 0.4;
}

.panel-row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    align-items: center;
}

.panel .panel-row > button {
    padding: 6px 12px;
    font-size: 13px;
    font-weight: 600;
    background: rgb(var(--fill));
    border-radius: 99px;
}

.panel .panel-settings > button {
    text-transform: capitalize;
}

.panel .panel-row > .panel-primary {
    color: white;
    background: rgb(var(--action));
}

.panel-segments {
    display: flex;
    background: rgb(var(--fill));
    border-radius: 99px;
}

.panel .panel-segments > button {
    flex: auto;
    padding: 6px 4px;
    font-size: 13px;
    font-weight: 600;
    border-radius: inherit;
}

.panel .panel-segments > [aria-pressed="true"] {
    color: rgb(var(--surface));
    background: rgb(var(--foreground));
}

.panel-children {
    display: grid;
    grid-template-columns: repeat(8, 1fr);
    gap: 2px;
    font-size: 12px;
}

.panel-children img {
    padding: 2px;
    border: 2px solid transparent;
    border-radius: 50%;
}

.panel-children [aria-pressed="true"] img {
    border-color: rgb(var(--tint));
}

.panel-switches {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(128px, 1fr));
    font-size: 13px;
}

.panel-switches label {
    display: flex;
    gap: 6px;
    align-items: center;
    min-height: 26px;
    white-space: nowrap;
}

.panel summary {
    padding: 3px 0;
    font-size: 13px;
    cursor: pointer;
}

.panel summary span {
    float: right;
    color: rgb(var(--muted));
}

.panel pre {
    padding: 8px 12px;
    margin-bottom: 6px;
    font-size: 12px;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
    background: rgb(var(--fill));
    border-radius: 8px;
}
