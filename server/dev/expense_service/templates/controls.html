{% extends "base.html" %}

{% macro render_checkbox(name, label, description) %}
<li>
  <label class="row">
    <input type="checkbox" name="{{ name }}" {% if controls[name] %}checked{% endif %} />
    <span class="row-text">
      <strong>{{ label }}</strong>
      <span class="secondary-text">{{ description }}</span>
    </span>
  </label>
</li>
{% endmacro %}

{% block title %}テスト操作{% endblock %}

{% block content %}
<div>
  <h1>テスト操作</h1>
  <p class="secondary-text">サーバーの動作を切り替えて、レシパの表示を確認できます。</p>
</div>
<form method="post">
  <ul class="card">
    {{ render_checkbox("rejectUploads", "アップロードを拒否する", "画像の保存が失敗します。領収書は3回の再試行のあと「送信失敗」になります。") }}
    {{ render_checkbox("useStubReader", "読み取り結果を固定する", "OCRを使わず、項目ごとに決まった値を返します。") }}
    <li class="padded"><button class="button">保存</button></li>
  </ul>
</form>
<form class="card padded spread" method="post" action="{{ url_for('.expire_sessions') }}">
  <div>
    <h2>セッション</h2>
    <p class="secondary-text">すべての端末が、次の通信でサインイン画面に戻ります。下書きは端末に残ります。</p>
  </div>
  <button class="button destructive">セッションを失効させる</button>
</form>
{% endblock %}
