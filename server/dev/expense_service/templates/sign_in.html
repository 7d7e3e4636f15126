{% extends "base.html" %}
{% from "icons.html" import render_chevron_icon %}

{% block title %}ログイン{% endblock %}
{% block account %}{% endblock %}
{% block navigation %}{% if not is_linking %}{{ super() }}{% endif %}{% endblock %}

{% block content %}
<form class="stack narrow" method="post">
  <h1>ログイン</h1>
  {% if is_linking %}
  <p>レシパと連携するアカウントを選んでください。お名前、役職、議会名をレシパに提供します。</p>
  {% else %}
  <p>ご利用になるアカウントを選んでください。</p>
  {% endif %}
  <ul class="card">
    {% for login in logins %}
    <li>
      <button class="row" name="external_user_id" value="{{ login.external_user_id }}">
        <span class="avatar" aria-hidden="true">{{ login.display_name | first }}</span>
        <span class="row-text">
          <strong>{{ login.display_name }}</strong>
          <span class="secondary-text">{{ login.assembly_name }} {{ "議員" if login.role == "member" else "事務局職員" }}</span>
        </span>
        {{ render_chevron_icon() }}
      </button>
    </li>
    {% endfor %}
  </ul>
  <p class="secondary-text">テスト用のアカウントのため、パスワードは不要です。</p>
  {% if is_linking %}
  <a class="text-button" href="{{ url_for('oidc.deny_authorization') }}?{{ request.args | urlencode }}">キャンセル</a>
  {% endif %}
</form>
{% endblock %}
