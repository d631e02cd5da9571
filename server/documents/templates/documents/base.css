@page {
  size: A4;
  margin: 14mm 14mm 16mm;
  @bottom-right {
    content: "{{ title }} {{ document_number }} · Page " counter(page) " of " counter(pages);
    font: 8pt Roboto, "Noto Sans", sans-serif;
    color: #6e5c6c;
  }
}
:root {
  --text: #231021;
  --muted: #6e5c6c;
  --brand: #86206f;
  --tint: #f9f1f7;
  --border: #e3d6e0;
  --success: #12733f;
  --danger: #be2332;
  color-scheme: only light;
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: #fff;
  color: var(--text);
  font: 9.5pt/1.45 -apple-system, Roboto, "Noto Sans", "Segoe UI", sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}
@media screen {
  body { max-width: 210mm; margin: 0 auto; padding: 14mm; }
}

h2, dt, thead th {
  color: var(--muted);
  font-size: 7.5pt;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h2 { margin-bottom: 1.5mm; color: var(--brand); break-after: avoid; }
section { margin-top: 5mm; }
.muted { color: var(--muted); }
.success { color: var(--success); }
.name { font-size: 12pt; font-weight: 700; }
.number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.nowrap { white-space: nowrap; }
.unbroken { break-inside: avoid; }
.columns { display: flex; gap: 10mm; align-items: flex-start; }
.columns > :first-child { flex: 1; min-width: 0; }
.columns > :last-child { flex: 0 0 68mm; }
.stack > * + * { margin-top: 5mm; }

.letterhead {
  display: flex;
  justify-content: space-between;
  gap: 10mm;
  padding: 5mm 0 4mm;
  border-top: 2.2mm solid var(--brand);
  border-bottom: 1.2pt dashed #d9a441;
}
.seller-name { margin-bottom: 1.5mm; color: var(--brand); font-size: 20pt; font-weight: 800; line-height: 1.2; }
.reference { flex: none; text-align: right; }
.reference h1 { margin: 1.5mm 0 1mm; font-size: 10pt; letter-spacing: 0.16em; text-transform: uppercase; }
.reference strong { display: block; font-size: 15pt; font-weight: 800; }
.stamp {
  display: inline-block;
  margin-top: 2mm;
  padding: 0.3mm 3mm;
  border: 1.2pt solid;
  border-radius: 1.5mm;
  font-weight: 800;
  letter-spacing: 0.12em;
}
.alert { padding: 3mm 4mm; border: 1.2pt solid; border-radius: 2mm; color: var(--danger); }
.alert strong { margin-right: 3mm; font-size: 14pt; letter-spacing: 0.12em; }
/* A fixed element is repeated on every printed page. */
.watermark {
  position: fixed;
  inset: 38% 0 auto;
  color: var(--danger);
  font-size: 130pt;
  font-weight: 800;
  text-align: center;
  opacity: 0.1;
  transform: rotate(-25deg);
}

.panel { padding: 3.5mm 4mm; border-radius: 2.5mm; background: var(--tint); }
.panel dd { font-weight: 600; }
.panel dd + dt { margin-top: 2mm; }
.panel .deadline { color: var(--brand); font-size: 14pt; font-weight: 800; }

table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 1.5mm 2mm; text-align: left; vertical-align: top; }
thead th { white-space: nowrap; }
.lines thead th { background: var(--tint); color: var(--brand); }
.lines td { border-bottom: 0.6pt solid var(--border); }
.lines .description { width: 100%; font-weight: 600; }
.lines .spaced { padding-left: 3.5mm; }
.compact { font-size: 8.5pt; }
.compact th, .compact td { padding: 1mm 0; border-bottom: 0.6pt solid var(--border); }
.footnote { margin: 2mm 2mm 0; color: var(--muted); font-size: 8.5pt; }

.totals th, .totals td { padding: 1.1mm 2mm; vertical-align: baseline; }
.totals th { color: var(--muted); font-weight: 400; }
.totals .grand-total > * { padding: 2.2mm 2mm; background: var(--brand); color: #fff; font-size: 12pt; font-weight: 800; }
.totals .grand-total + tr > * { padding-top: 2.5mm; }
.totals .balance > * { color: var(--text); font-size: 11pt; font-weight: 800; }

.qr { display: flex; gap: 3mm; align-items: center; }
.qr img { width: 32mm; height: 32mm; border: 0.6pt solid var(--border); border-radius: 2mm; }
.closing { align-items: flex-end; }
.signature { text-align: right; }
.signature p:last-child { margin-top: 14mm; padding-top: 1mm; border-top: 0.6pt solid var(--muted); }

.measurements { display: grid; grid-template-columns: repeat(5, 1fr); gap: 2mm; }
.measurements div { padding: 2mm 3mm; border: 0.6pt solid var(--border); border-radius: 2mm; break-inside: avoid; }
.measurements dt { font-size: 9pt; font-weight: 500; letter-spacing: 0; text-transform: none; }
.measurements dd { font-size: 17pt; font-weight: 800; line-height: 1.25; }
.instructions { font-size: 11pt; }
.measurements + .instructions { margin-top: 2mm; }
.stages td { width: 25%; }
.checkbox { display: inline-block; width: 3mm; height: 3mm; margin-right: 1mm; border: 0.8pt solid var(--muted); }
.sketches { display: grid; grid-template-columns: 1fr 1fr; gap: 4mm; }
.sketches img {
  width: 100%;
  height: 80mm;
  border: 0.6pt solid var(--border);
  border-radius: 2mm;
  object-fit: contain;
  break-inside: avoid;
}
/* The first sketch sits beside the notes and materials, so that a typical job card fits on one page. */
.design { display: flex; gap: 6mm; align-items: flex-start; }
.design > :first-child { flex: 1; min-width: 0; }
.design .sketches { display: block; flex: 0 0 62mm; }
.design .sketches img { display: block; height: 62mm; }
