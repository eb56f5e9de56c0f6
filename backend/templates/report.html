{# Mail clients drop style sheets, so everything that mail shows has inline styles. #}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ header.subject }}</title>
{% if unit_tables.is_some() %}
<style>
  @page {
    margin: 0.5in;
    @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 10px Helvetica, Arial, sans-serif; color: #4B5563; }
  }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  h2, thead { break-after: avoid; }
  .entry, img, tr, thead { break-inside: avoid; }
  .entry { display: flex; flex-wrap: wrap; column-gap: 16px; }
  .entry > :first-child { flex: 1 1 260px; }
  .units { width: 100%; margin-top: 10px; border-collapse: collapse; table-layout: fixed; font-size: 10px; line-height: 1.3; }
  .units th, .units td { padding: 3px 3px; border-bottom: 1px solid #E5E7EB; text-align: left; vertical-align: top; }
  .units th { color: #4B5563; font-weight: 400; }
  .units .group { padding: 5px 8px; background: #F3F4F6; color: #111827; font-size: 12px; font-weight: 700; }
  .units .number { padding-left: 8px; }
  .units td.number { font-weight: 700; }
  .units .number ~ .number { border-left: 1px solid #9CA3AF; }
</style>
{% endif %}
</head>
<body style="margin:0;background:#FFFFFF">
<div style="{% if unit_tables.is_none() %}max-width:640px;margin:0 auto;padding:16px;{% endif %}font:14px/1.45 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#111827;word-break:break-word">

{% if unit_tables.is_some() %}
<svg style="float:right" width="64" height="64" viewBox="0 0 64 64" role="img" aria-label="Latchwalk">
  <path d="M21 27v-8a11 11 0 0 1 22 0v8" fill="none" stroke="#1E40AF" stroke-width="5.5" stroke-linecap="round"/>
  <rect x="10" y="25" width="44" height="34" rx="8" fill="#2563EB"/>
  <path d="M23 42l7 7 12-14" fill="none" stroke="#FFFFFF" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
{% endif %}
<div style="color:#2563EB;font-size:12px;font-weight:700;letter-spacing:.6px">WALKTHROUGH REPORT</div>
<h1 style="margin:0;font-size:26px;line-height:1.25">{{ header.facility_name }}</h1>
<div style="padding-bottom:12px;border-bottom:2px solid #2563EB;color:#4B5563">{{ header.walk_title +}} · {{+ header.date }}</div>

<div style="padding:4px 0 12px">
{% for fact in header.facts %}
  <div style="display:inline-block;margin:8px 24px 0 0;vertical-align:top"><span style="color:#4B5563;font-size:12px">{{ fact.label }}</span><br><b>{{ fact.value }}</b></div>
{% endfor %}
</div>

<table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="background:#F3F4F6;border-radius:12px;word-break:normal"><tr>
{% for count in header.counts %}
  <td width="{{ 100 / header.counts.len() }}%" style="padding:10px 0 10px 14px;white-space:nowrap"><b style="font-size:24px;line-height:1.2">{{ count.value }}</b><br><span style="color:#4B5563;font-size:12px">{{ count.label }}</span></td>
{% endfor %}
</tr></table>

{% if !has_issues %}
  <p style="margin:12px 0 0;padding:10px 14px;border-radius:12px;background:#D1FAE5;color:#065F46"><b>No issues were found on this walk.</b></p>
{% endif %}
{% for notice in notices %}
  <p style="margin:12px 0 0;padding:10px 14px;border-radius:12px;background:#FEF3C7;color:#92400E">{{ notice }}</p>
{% endfor %}

{% macro write_heading(title) %}
  <h2 style="margin:24px 0 0;padding-bottom:6px;border-bottom:1px solid #9CA3AF;font-size:17px">{{ title }}</h2>
{% endmacro %}

{% for section in sections %}
  {{ write_heading(format!("{} · {}", section.title, section.record_count)) }}
  {% for entry in section.entries.iter().take(*entry_limit) %}
    <div class="entry" style="padding:9px 0;border-bottom:1px solid #E5E7EB"><div><b style="font-size:16px">{{ entry.heading }}</b>
    {% for (label, tone) in entry.badges +%} <span style="padding:2px 7px;border-radius:7px;font-size:12px;font-weight:600;white-space:nowrap;
      {% match tone %}
        {% when Tone::Danger %} background:#FEE2E2;color:#991B1B
        {% when Tone::Warning %} background:#FEF3C7;color:#92400E
        {% when Tone::Success %} background:#D1FAE5;color:#065F46
        {% when Tone::Info %} background:#DBEAFE;color:#1E40AF
        {% when Tone::Neutral %} background:#E5E7EB;color:#1F2937
      {% endmatch %}">{{ label }}</span>
    {% endfor %}
    {% if !entry.caption.is_empty() %}
      <div style="color:#4B5563;font-size:12px">{{ entry.caption }}</div>
    {% endif %}
    {% for label in entry.failed_items %}
      <div style="margin-top:3px;color:#991B1B"><b>Failed: </b>{{ label }}</div>
    {% endfor %}
    {% for paragraph in entry.paragraphs if !paragraph.is_empty() %}
      <div style="margin-top:3px">{{ paragraph|linebreaksbr }}</div>
    {% endfor %}
    </div><div>
    {% for photo in entry.photos %}
      {% if let Some(url) = image_urls.get(photo.id) %}
        <img src="{{ url }}" alt="Photo of unit {{+ entry.heading }}" height="120" style="max-width:100%;margin:6px 6px 0 0;border-radius:8px;vertical-align:top;object-fit:cover">
      {% endif %}
    {% endfor %}
    </div></div>
  {% endfor %}
  {% if section.entries.len() > entry_limit %}
    <p style="color:#4B5563"><b>{{ section.truncation_text }}</b></p>
  {% endif %}
{% endfor %}

{% if let Some(tables) = unit_tables %}
  {% if !tables.is_empty() %}
    {{ write_heading("Checked and OK") }}
  {% endif %}
  {% let units_per_row = 3usize %}
  {% for table in tables %}
    <table class="units">
    {% for _ in 0..units_per_row %}
      <col style="width:7.3%"><col style="width:5.7%"><col style="width:12.8%"><col style="width:7.5%">
    {% endfor %}
    <thead><tr><th class="group" colspan="{{ units_per_row * 4 }}">{{ table.group_name +}} ({{ table.units.len() }})</th></tr><tr>
    {% for _ in 0..units_per_row %}
      <th class="number">Unit</th><th>Size</th><th>Status</th><th>Time</th>
    {% endfor %}
    </tr></thead>
    {% for row in table.units.chunks(*units_per_row) %}
      <tr>
      {% for unit in row %}
        <td class="number">{{ unit.number }}</td><td>{{ unit.size }}</td><td>{{ unit.status }}</td><td>{{ unit.checked_at }}</td>
      {% endfor %}
      </tr>
    {% endfor %}
    </table>
  {% endfor %}
{% else %}
  <p style="margin-top:20px;color:#4B5563;font-size:12px">The attached CSV file lists every unit of this walk. Sent by Latchwalk.</p>
{% endif %}
</div>
</body>
</html>
