<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Sign in to Latchwalk</title>
  <link rel="icon" href="data:,">
  <style>{% include "sign_in/style.css" %}</style>
</head>
<body>
  <main>
    <div class="logo">
      <svg viewBox="0 0 64 64" role="img" aria-label="Latchwalk">
        <path d="M21 27v-8a11 11 0 0 1 22 0v8" fill="none" stroke="currentColor" stroke-width="5.5" stroke-linecap="round"/>
        <rect x="10" y="25" width="44" height="34" rx="8" fill="#2563EB"/>
        <path d="M10 34h44M10 42h44M10 50h44" stroke="#60A5FA" stroke-width="1.2" opacity=".55"/>
        <path d="M23 42l7 7 12-14" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>
    </div>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
