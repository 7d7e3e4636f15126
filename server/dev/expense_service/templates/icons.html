{% macro render_camera_icon() -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  <path d="M3 8h4l2-3h6l2 3h4v11H3z" />
  <circle cx="12" cy="13" r="3" />
</svg>
{%- endmacro %}

{% macro render_chevron_icon() -%}
<svg class="icon secondary-text" viewBox="0 0 24 24" aria-hidden="true"><path d="M10 7l5 5-5 5" /></svg>
{%- endmacro %}
