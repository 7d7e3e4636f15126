{% extends "base.html" %}
{% from "icons.html" import render_camera_icon, render_chevron_icon %}

{% macro format_yen(amount_yen) %}¥{{ "{:,}".format(amount_yen) }}{% endmacro %}

{% block title %}領収書{% endblock %}

{% block content %}
<div class="spread">
  <div>
    <h1>領収書</h1>
    <p class="secondary-text">{{ entries | length }}件 ・ 合計 {{ format_yen(entries | sum(attribute="amount_yen")) }}</p>
  </div>
  <form method="post" action="{{ url_for('.import_entries') }}">
    <button class="button">{{ render_camera_icon() }}カメラから読み取り</button>
  </form>
</div>
<ul class="card">
  {% for entry in entries %}
  <li>
    <a class="row" href="{{ url_for('.show_entry', receipt_id=entry.receipt_id) }}">
      <img class="thumbnail" src="{{ url_for('.get_entry_image', receipt_id=entry.receipt_id) }}" alt="" loading="lazy" />
      <span class="row-content">
        <span class="row-text">
          <strong>{{ entry.payee }}</strong>
          <span class="secondary-text">{{ entry.receipt_date.strftime("%Y/%m/%d") }} {{ entry.purpose }}</span>
        </span>
        <span class="row-end">
          <strong class="amount">{{ format_yen(entry.amount_yen) }}</strong>
          <span class="badge {{ 'success' if entry.category else 'warning' }}">{{ entry.category or "費目未入力" }}</span>
        </span>
      </span>
      {{ render_chevron_icon() }}
    </a>
  </li>
  {% else %}
  <li class="empty-state">
    <span class="avatar">{{ render_camera_icon() }}</span>
    <h2>取り込んだ領収書はありません</h2>
    <p class="secondary-text">レシパで領収書を送信してから、「カメラから読み取り」を押してください。</p>
  </li>
  {% endfor %}
</ul>
{% endblock %}
