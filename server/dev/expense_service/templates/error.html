{% extends "base.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<div class="card empty-state" role="alert">
  <h1>{{ title }}</h1>
  <p class="secondary-text" lang="en">{{ detail }}</p>
  <a class="text-button" href="{{ url_for('ledger.list_entries') }}">領収書の一覧へ</a>
</div>
{% endblock %}
