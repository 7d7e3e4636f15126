{% extends "base.html" %}

{% block title %}受信メール{% endblock %}

{% block content %}
<div>
  <h1>受信メール</h1>
  <p class="secondary-text">起動してから届いたメールです。外部には送信されません。</p>
</div>
<ul class="card">
  {% for message in messages | reverse %}
  <li class="padded stack">
    <div>
      <h2>{{ message.subject }}</h2>
      <p class="secondary-text">{{ message.sender }} → {{ message.recipients | join(", ") }}</p>
    </div>
    <p class="mail-body">{{ message.body | trim }}</p>
  </li>
  {% else %}
  <li class="empty-state">
    <h2>メールはまだありません</h2>
    <p class="secondary-text">レシパの「設定」から、お問い合わせやご意見を送信してください。</p>
  </li>
  {% endfor %}
</ul>
{% endblock %}
