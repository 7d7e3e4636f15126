{% extends "base.html" %}

{% macro render_field(name, label) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {% set error_id = name ~ "-error" if name in errors else none %}
  {{ caller({"id": name, "name": name, "aria-invalid": error_id and "true", "aria-describedby": error_id} | xmlattr) }}
  {% if error_id %}<p class="field-error" id="{{ error_id }}">{{ errors[name] | first }}</p>{% endif %}
</div>
{% endmacro %}

{% block title %}領収書の編集{% endblock %}

{% block content %}
<h1>領収書の編集</h1>
<div class="columns">
  <form class="card padded stack" method="post">
    {% call(attributes) render_field("amount_yen", "金額（円）") %}
    <input {{ attributes }} inputmode="numeric" value="{{ values.amount_yen }}" required />
    {% endcall %}
    {% call(attributes) render_field("receipt_date", "日付") %}
    <input {{ attributes }} type="date" value="{{ values.receipt_date }}" required />
    {% endcall %}
    {% call(attributes) render_field("payee", "支払先") %}
    <input {{ attributes }} value="{{ values.payee }}" required />
    {% endcall %}
    {% call(attributes) render_field("category", "費目") %}
    <select {{ attributes }}>
      <option value="">選択してください</option>
      {% for category in categories %}
      <option {% if category == values.category %}selected{% endif %}>{{ category }}</option>
      {% endfor %}
    </select>
    {% endcall %}
    {% call(attributes) render_field("purpose", "使途") %}
    <input {{ attributes }} value="{{ values.purpose }}" />
    {% endcall %}
    <div class="spread">
      <a class="text-button" href="{{ url_for('.list_entries') }}">一覧に戻る</a>
      <button class="button">保存</button>
    </div>
  </form>
  {% set image_url = url_for(".get_entry_image", receipt_id=request.view_args.receipt_id) %}
  <a class="card padded" href="{{ image_url }}" target="_blank">
    <img class="receipt-image" src="{{ image_url }}" alt="領収書の画像" />
  </a>
</div>
{% endblock %}
