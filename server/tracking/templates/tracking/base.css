:root {
  --canvas: #faf6f9;
  --surface: #fff;
  --track: #f4edf3;
  --border: #ebe1e9;
  --text: #231021;
  --muted: #6e5c6c;
  --brand: #86206f;
  --on-brand: #fff;
  --brand-tint: #f3e9f1;
  --success: #12733f;
  --gold: #f2c265;
  color-scheme: light dark;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #130a13;
    --surface: #1f121f;
    --track: #2c1b2b;
    --border: #3a2639;
    --text: #fbf5fa;
    --muted: #b9a5b6;
    --brand: #ee93d6;
    --on-brand: #2a0822;
    --brand-tint: #3e253a;
    --success: #5cd394;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: var(--canvas);
  color: var(--text);
  font: 0.9375rem/1.4 -apple-system, Roboto, "Noto Sans", "Segoe UI", sans-serif;
  overflow-wrap: anywhere;
}
h2 { font-size: 1.0625rem; font-weight: 700; }
ol, ul { list-style: none; }
.muted { color: var(--muted); }
.caption { color: var(--muted); font-size: 0.8125rem; font-weight: 500; }
.figure { font-size: clamp(1.625rem, 8vw, 2rem); font-weight: 800; line-height: 1.2; }
.success { color: var(--success); }
.row { display: flex; gap: 12px; align-items: baseline; justify-content: space-between; }
.row > :last-child { flex: none; }

.hero { padding: 12px 12px 0; background: linear-gradient(135deg, #430d40, #86206f 60%, #ab2f7e); color: #fff; }
.hero-content {
  max-width: 488px;
  margin: 0 auto;
  padding: 20px 20px 56px;
  border: 1.5px dashed rgb(242 194 101 / 60%);
  border-bottom: 0;
  border-radius: 24px 24px 0 0;
}
.hero h1 { margin: 20px 0 4px; font-size: clamp(1.625rem, 8vw, 2rem); font-weight: 800; line-height: 1.2; }
.boutique-name { color: var(--gold); font-size: 1.0625rem; font-weight: 700; }
.badge {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  margin-top: 16px;
  padding: 6px 14px;
  border-radius: 999px;
  background: rgb(19 10 19 / 30%);
  font-size: 0.8125rem;
  font-weight: 700;
}
.badge::before { content: ""; width: 8px; height: 8px; border-radius: 50%; background: var(--gold); }
.badge.ready::before, .badge.delivered::before { background: #5cd394; }
.badge.cancelled::before { background: #ff8a92; }

main { display: grid; gap: 12px; max-width: 512px; margin: -32px auto 0; padding: 0 12px 32px; }
.card { padding: 20px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
.card > * + * { margin-top: 12px; }
.headline { font-size: 1.375rem; font-weight: 800; line-height: 1.3; }

.card .steps { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--border); }
.steps li { position: relative; display: flex; gap: 12px; }
.steps li:not(:last-child) { padding-bottom: 16px; }
.steps li:not(:last-child)::before {
  content: "";
  position: absolute;
  inset: 34px auto 0 15px;
  border-left: 2px dashed var(--border);
}
.steps li.done::before { border-color: var(--brand); }
.steps .row { flex: 1; }
.steps .todo b { color: var(--muted); font-weight: 500; }
.steps .started .step-status { color: var(--brand); font-weight: 700; }
.marker { flex: none; width: 32px; height: 32px; margin-top: 2px; fill: none; stroke-width: 2; }
.todo .marker { fill: var(--track); }
.started .marker { fill: var(--brand-tint); stroke: var(--brand); }
.started .marker .dot { fill: var(--brand); }
.done .marker { fill: var(--brand); }
.done .marker path { fill: none; stroke: var(--on-brand); stroke-linecap: round; stroke-linejoin: round; }

.appointment { display: flex; gap: 16px; align-items: center; }
.appointment > * + * { margin-top: 0; }
.date-tile {
  flex: none;
  min-width: 56px;
  padding: 8px;
  border-radius: 14px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;
}
.date-tile b { display: block; font-size: 1.375rem; font-weight: 800; line-height: 1.1; }

progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--track);
  appearance: none;
}
progress::-webkit-progress-bar { background: var(--track); }
progress::-webkit-progress-value { border-radius: 4px; background: var(--success); }
progress::-moz-progress-bar { border-radius: 4px; background: var(--success); }

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 50px;
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--brand-tint);
  color: var(--brand);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button.primary { background: var(--brand); color: var(--on-brand); }
.button:active { opacity: 0.75; }
.button:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
.actions { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.qr { padding: 16px; border-radius: 14px; background: var(--track); text-align: center; }
.qr img { display: block; width: 176px; height: 176px; margin: 0 auto 8px; border-radius: 12px; }
.qr b { user-select: all; -webkit-user-select: all; }
.lines li + li { margin-top: 8px; padding-top: 8px; border-top: 1px solid var(--border); }
.footer { padding: 8px 20px 0; text-align: center; }
