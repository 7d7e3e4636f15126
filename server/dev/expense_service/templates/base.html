<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} | 政務活動費管理サービス</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='layout.css') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='components.css') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='forms.css') }}" />
  </head>
  <body>
    <header class="site-header">
      <div class="spread">
        <div class="brand">
          <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="32" height="32" />
          政務活動費管理サービス
          <span class="badge warning">開発用</span>
        </div>
        {% block account %}
        {% if current_login %}
        <form class="cluster" method="post" action="{{ url_for('sign_in.end_session') }}">
          <span class="secondary-text">{{ current_login.assembly_name }} {{ current_login.display_name }}</span>
          <button class="text-button">ログアウト</button>
        </form>
        {% endif %}
        {% endblock %}
      </div>
      {% block navigation %}
      <nav>
        {% for endpoint, label in [
          ("ledger.list_entries", "領収書"),
          ("tools.show_controls", "テスト操作"),
          ("tools.list_mail", "受信メール"),
        ] %}
        <a href="{{ url_for(endpoint) }}" {% if endpoint == request.endpoint %}aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
      {% endblock %}
    </header>
    <main>
      {% for variant, message in get_flashed_messages(with_categories=true) %}
      <p class="notice {{ variant }}" role="status">{{ message }}</p>
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
