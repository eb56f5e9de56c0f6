{% extends "sign_in/layout.html" %}

{% block content %}
<h1>Sign in to Latchwalk</h1>
<p>Enter your work email to go to your organization's sign-in page.</p>
<form class="card" method="post" action="organization" novalidate>
  <input type="hidden" name="attempt" value="{{ form.attempt }}">
  <label for="email">Work email</label>
  <input id="email" name="email" type="email" value="{{ form.email }}" placeholder="name@company.com"
         autocomplete="email" autocapitalize="none" spellcheck="false" enterkeyhint="go" required autofocus
         {% if error.is_some() %}aria-invalid="true" aria-describedby="email-error"{% endif %}>
  {% if let Some(error) = error %}
  <p id="email-error" class="field-error" role="alert">
    {% match error %}
    {% when EmailError::InvalidSyntax %}
    Enter your whole email address, like name@company.com.
    {% when EmailError::UnknownDomain(domain) %}
    No organization here uses {{ domain }}. Check the spelling, or ask your manager which email to use.
    {% endmatch %}
  </p>
  {% endif %}
  <button type="submit">Continue</button>
</form>
{% endblock %}
