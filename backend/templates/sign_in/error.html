{% extends "sign_in/layout.html" %}

{% block content %}
{% match code %}
{% when ErrorCode::SignInFailed | ErrorCode::InvalidRequest %}
<h1>This sign-in link has expired</h1>
<p>Each link works once, and only for a short time.</p>
{% when ErrorCode::ProviderUnavailable %}
<h1>Your organization's sign-in isn't answering</h1>
<p>If this keeps happening, tell your administrator.</p>
{% when ErrorCode::RateLimited %}
<h1>Too many attempts</h1>
<p>Wait a minute before you try again.</p>
{% else %}
<h1>We couldn't sign you in</h1>
<p>Something went wrong on the server. If this keeps happening, tell your administrator.</p>
{% endmatch %}
<div class="card">
  <h2>What to do next</h2>
  <p>Close this page, then tap <strong>Sign in with your organization</strong> in Latchwalk. Work saved on this device is still there.</p>
</div>
{% endblock %}
